import { type Ref, useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { SectionName } from '../validation';

interface SectionScroll {
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  /** For the first child of the scroll view, which holds the sections. */
  formRef: Ref<View>;
  registerSection: (section: SectionName) => Ref<View>;
  scrollToSection: (section: SectionName) => void;
}

export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const formRef = useRef<View>(null);
  const sectionsRef = useRef<Partial<Record<SectionName, View | null>>>({});
  const animated = !useReducedMotion();
  return {
    scrollRef,
    formRef,
    registerSection: section => view => {
      sectionsRef.current[section] = view;
    },
    scrollToSection: section => {
      if (formRef.current) {
        sectionsRef.current[section]?.measureLayout(formRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y, animated }),
        );
      }
    },
  };
}
