import type { auth as source } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof source> = {
  otherLanguage: 'English',
  phone: {
    title: 'घर बैठे कबाड़ बेचें',
    subtitle: 'भाव देखें, समय चुनें, तौल होते ही पैसे पाएँ।',
    label: 'मोबाइल नंबर',
    hint: 'हम SMS से 6 अंकों का OTP भेजेंगे। आपका नंबर सिर्फ़ साइन इन और पिकअप के लिए इस्तेमाल होगा।',
    invalid: '10 अंकों का मोबाइल नंबर डालें, जो 6, 7, 8 या 9 से शुरू हो।',
    submit: 'OTP भेजें',
    sessionExpired:
      'आपका साइन इन खत्म हो गया है। जहाँ छोड़ा था वहीं से शुरू करने के लिए वही नंबर डालें।',
  },
  pin: {
    title: 'OTP डालें',
    label: '6 अंकों का OTP',
    sentTo: '{{phone}} पर भेजा है',
    change: 'बदलें',
    verifying: 'OTP जाँच रहे हैं…',
    incorrect_one: 'यह OTP सही नहीं है। {{count}} मौका बचा है।',
    incorrect_other: 'यह OTP सही नहीं है। {{count}} मौके बचे हैं।',
    notReceived: 'OTP नहीं आया?',
    resend: 'दोबारा भेजें',
    resendIn: '{{time}} बाद दोबारा भेजें',
    resending: 'भेज रहे हैं…',
    resent: 'नया OTP भेज दिया है। पुराना अब नहीं चलेगा।',
  },
  delay: {
    lock: {
      title: 'यह नंबर लॉक है',
      message: '5 बार गलत OTP डाला गया। सुरक्षा के लिए साइन इन रोका गया है।',
    },
    rateLimit: {
      title: 'बहुत बार OTP मँगाया गया',
      message: 'इस नंबर पर अभी और OTP नहीं भेज सकते।',
    },
    retryIn: '{{time}} मिनट बाद कोशिश करें',
  },
};
