import type { areas as source } from '../en/areas';
import type { Translation } from '../types';

export const areas: Translation<typeof source> = {
  firstTitle: 'पिकअप कहाँ से करें?',
  changeTitle: 'पिकअप का इलाका',
  pickerTitle: 'इलाका चुनें',
  locate: 'मेरी लोकेशन से चुनें',
  locating: 'इलाका ढूँढ रहे हैं…',
  search: 'इलाका खोजें',
  listHeader: 'हम इन इलाकों में आते हैं',
  saved: 'आपका इलाका {{area}} है',
  advice: 'नीचे से अपना इलाका चुनें।',
  wrongNumber: 'दूसरे नंबर से साइन इन करें',
  notServed: {
    title: 'हम अभी यहाँ नहीं आते',
    message:
      'आपसे {{distance}} किमी के अंदर हमारा कोई इलाका नहीं है। कबाड़ कहीं और है, तो वह इलाका नीचे से चुनें।',
  },
  noMatch: {
    title: 'इस नाम का इलाका नहीं मिला',
    message: 'नाम जाँच लें, या पास के किसी इलाके का नाम लिखें।',
  },
  none: {
    title: 'अभी किसी इलाके में पिकअप चालू नहीं है',
    message: 'थोड़ी देर बाद फिर देखें।',
  },
  location: {
    permissionDenied:
      'तराज़ू को लोकेशन की अनुमति नहीं है, इसलिए हम आपकी जगह नहीं जान सकते। {{advice}}',
    servicesDisabled: 'आपके फ़ोन की लोकेशन बंद है। {{advice}}',
    unavailable: 'अभी आपकी लोकेशन नहीं मिल पाई। {{advice}}',
  },
};
