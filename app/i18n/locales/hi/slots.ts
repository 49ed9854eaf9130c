import type { slots as source } from '../en/slots';
import type { Translation } from '../types';

export const slots: Translation<typeof source> = {
  title: 'समय चुनें',
  days: 'दिन',
  dayTemplate: 'dddd, D MMMM',
  dayWithoutSlots: '{{day}}, कोई समय खाली नहीं',
  openCalendar: 'कैलेंडर से चुनें',
  full: 'भर गया',
  past: 'बुकिंग बंद',
  remaining_one: '{{count}} बचा',
  remaining_other: '{{count}} बचे',
  changeHint: '2 घंटे पहले तक समय बदल सकते हैं या कैंसल कर सकते हैं।',
  dayUnavailable: 'इस दिन कोई समय खाली नहीं है। दूसरा दिन देखें।',
  weekUnavailable: 'अगले 7 दिन पूरे बुक हैं। आज रात नया दिन खुलेगा।',
  choose: '{{weekday}}, {{time}} चुनें',
  chooseDisabled: 'कोई समय चुनें',
};
