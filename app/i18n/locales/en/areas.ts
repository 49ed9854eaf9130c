export const areas = {
  firstTitle: 'Where should we pick\u00a0up?',
  changeTitle: 'Pickup area',
  pickerTitle: 'Choose an area',
  locate: 'Use my location',
  locating: 'Finding your area…',
  search: 'Search areas',
  listHeader: 'Areas we serve',
  saved: 'Your pickup area is {{area}}',
  advice: 'Choose your area below.',
  wrongNumber: 'Sign in with another number',
  notServed: {
    title: "We don't serve here yet",
    message:
      'None of our areas is within {{distance}} km of you. If your scrap is somewhere else, choose that area below.',
  },
  noMatch: {
    title: 'No area matches that',
    message: 'Check the spelling, or try the name of a nearby area.',
  },
  none: {
    title: 'No areas are open right now',
    message: 'Please check again later.',
  },
  location: {
    permissionDenied:
      "Location access is off for Tarazu, so we can't tell where you are. {{advice}}",
    servicesDisabled: "Your phone's location is turned off. {{advice}}",
    unavailable: "We couldn't get your location just now. {{advice}}",
  },
};
