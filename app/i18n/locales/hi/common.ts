import type { common as source } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof source> = {
  appName: 'तराज़ू',
  back: 'वापस',
  bookPickup: 'पिकअप बुक करें',
  callUs: 'हमें कॉल करें',
  cannotCall: 'इस फ़ोन से कॉल नहीं लग पा रही। नंबर है {{phone}}।',
  cannotOpenLink: 'इस फ़ोन पर ब्राउज़र नहीं खुल पाया।',
  clearSearch: 'खोज मिटाएँ',
  close: 'बंद करें',
  loading: 'लोड हो रहा है',
  openSettings: 'सेटिंग खोलें',
  privacyNotice: 'प्राइवेसी नोटिस',
  retry: 'फिर कोशिश करें',
  weight: '{{weight}} किलो',
  loadFailed: 'यह लोड नहीं हो पाया',
  offlineTitle: 'आप ऑफ़लाइन हैं',
  offlineMessage: 'इंटरनेट चालू करके फिर कोशिश करें।',
  discard: {
    title: 'बदलाव छोड़ दें?',
    message: 'आपने यहाँ जो भरा है, वह सेव नहीं होगा।',
    confirm: 'छोड़ दें',
    cancel: 'भरना जारी रखें',
  },
  crash: {
    title: 'कुछ गड़बड़ हो गई',
    message: 'आपके ऑर्डर और अधूरी बुकिंग सुरक्षित हैं।',
    restart: 'शुरुआत पर जाएँ',
  },
};
