import type { rates as source } from '../en/rates';
import type { Translation } from '../types';

export const rates: Translation<typeof source> = {
  rangePerKg: '{{range}}/किलो',
  perPiece: 'प्रति नग',
  units: { kg: '/ किलो', piece: '/ नग' },
  spokenRate: { kg: '{{amount}} प्रति किलो', piece: '{{amount}} प्रति नग' },
  title: 'भाव',
  updatedOn: '{{date}} का भाव',
  increase: '{{amount}} बढ़ा',
  decrease: '{{amount}} घटा',
  footnote: 'पक्का दाम आपके सामने तौलकर तय होता है।',
  outdated: {
    offline: 'आप ऑफ़लाइन हैं। ये भाव पुराने हो सकते हैं।',
    failed: 'नए भाव लोड नहीं हुए। ये भाव पुराने हो सकते हैं।',
  },
  empty: {
    title: 'यहाँ अभी कोई भाव नहीं है',
    message: 'फ़ोटो के साथ पिकअप बुक करें, हम दाम बता देंगे।',
  },
  retired: {
    title: 'अब हम यह नहीं ख़रीदते',
    message: 'देखिए हम और क्या-क्या लेते हैं।',
    action: 'सारे भाव देखें',
  },
  trend: {
    period: 'पिछले {{dayCount}} दिन',
    range: 'सबसे कम {{low}} · सबसे ज़्यादा {{high}}',
    description:
      'भाव का उतार-चढ़ाव: {{firstDate}} को {{firstRate}}, {{lastDate}} को {{lastRate}}। सबसे कम {{low}}, सबसे ज़्यादा {{high}}।',
    tooShort: 'यह भाव नया है, इसलिए अभी कोई उतार-चढ़ाव नहीं है।',
    offline: 'उतार-चढ़ाव देखने के लिए इंटरनेट चालू करें।',
    failed: 'भाव का उतार-चढ़ाव लोड नहीं हो पाया।',
  },
  search: {
    title: 'भाव खोजें',
    label: 'खोजें: अख़बार, गत्ता, फ़्रिज',
    resultCount_one: '{{count}} चीज़',
    resultCount_other: '{{count}} चीज़ें',
    noMatch: {
      title: '“{{query}}” का भाव नहीं मिला',
      message: 'कोई और शब्द लिखें, या फ़ोटो के साथ पिकअप बुक करें, हम दाम बता देंगे।',
    },
  },
};
