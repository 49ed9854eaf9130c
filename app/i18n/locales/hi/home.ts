import type { home as source } from '../en/home';
import type { Translation } from '../types';

export const home: Translation<typeof source> = {
  profile: 'प्रोफ़ाइल',
  addresses: 'पते',
  addressCount_zero: 'कोई नहीं',
  addressCount_one: '{{count}} सेव किया',
  addressCount_other: '{{count}} सेव किए',
  openOrderCount_zero: 'कोई चालू नहीं',
  openOrderCount_one: '{{count}} चालू',
  openOrderCount_other: '{{count}} चालू',
  area: {
    label: 'पिकअप का इलाका',
    button: 'पिकअप का इलाका: {{name}}',
    unknown: 'आपका इलाका',
    choose: 'इलाका चुनें',
    retired: 'आपके चुने हुए इलाके में अब हम पिकअप नहीं करते।',
    seeOthers: 'दूसरे इलाके देखें',
  },
  pickup: {
    next: 'अगला पिकअप',
    overdue: 'पिकअप अभी बाकी है',
    quoted: 'बताया गया दाम {{amount}}',
    awaitingQuote: 'दाम जल्द बताएँगे',
    loadFailed: 'आपके पिकअप लोड नहीं हो पाए।',
  },
  howItWorks: {
    title: 'कबाड़ बेचना आसान है',
    book: 'फ़ोटो डालें, समय चुनें',
    weigh: 'हम घर आकर तौलेंगे',
    getPaid: 'कैश या UPI से पैसे पाएँ',
  },
  rates: {
    title: 'आज के भाव',
    search: 'खोजें',
    onQuote: 'देखकर दाम',
    empty: 'भाव अभी नहीं आए हैं। दोबारा देखने के लिए नीचे खींचें।',
  },
};
