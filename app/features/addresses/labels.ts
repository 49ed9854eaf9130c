import type { IconName } from '@app/components/Icon';

/** Stored in English and translated for display, so that they follow the language. */
export const PRESET_LABELS = ['Home', 'Shop'] as const;

type PresetLabel = (typeof PRESET_LABELS)[number];

const PRESET_ICONS: Record<PresetLabel, IconName> = {
  Home: 'home-outline',
  Shop: 'storefront-outline',
};

export function isPresetLabel(label: string): label is PresetLabel {
  return PRESET_LABELS.some(preset => preset === label);
}

export function getLabelIcon(label: string): IconName {
  return isPresetLabel(label) ? PRESET_ICONS[label] : 'map-marker-outline';
}
