import type { errors as source } from '../en/errors';
import type { Translation } from '../types';

const UNEXPECTED = 'कुछ गड़बड़ हो गई। फिर कोशिश करें।';

export const errors: Translation<typeof source> = {
  bad_request: UNEXPECTED,
  internal_error: UNEXPECTED,
  method_not_allowed: UNEXPECTED,
  address_in_use: 'इस पते पर एक पिकअप चालू है। पहले उसे पूरा या कैंसल करें।',
  address_limit_reached: 'आप 20 पते सेव कर सकते हैं। नया जोड़ने के लिए कोई एक हटाएँ।',
  area_inactive: 'इस इलाके में अभी पिकअप नहीं होता। कोई और चुनें।',
  change_deadline_passed: 'पिकअप से 2 घंटे पहले बदलाव बंद हो जाते हैं।',
  deletion_pending: 'आपने डेटा हटाने को कहा है। बुक करने के लिए वह अनुरोध वापस लें।',
  draft_already_submitted: 'यह बुकिंग पहले ही हो चुकी है।',
  draft_expired: 'फ़ोटो दोबारा भेजनी होंगी। फिर कोशिश करें।',
  not_authenticated: 'दोबारा साइन इन करें।',
  not_found: 'यह नहीं मिला। शायद हटा दिया गया है।',
  offline: 'आप ऑफ़लाइन हैं। इंटरनेट चालू करके फिर कोशिश करें।',
  open_order_limit_reached: 'आपके 10 पिकअप चालू हैं। कोई एक पूरा होने पर नया बुक करें।',
  order_closed: 'यह ऑर्डर बंद हो चुका है, इसलिए बदला नहीं जा सकता।',
  payload_too_large: 'यह भेजने के लिए बहुत बड़ा है।',
  phone_locked: 'कई बार गलत OTP डाला गया। यह नंबर 15 मिनट के लिए लॉक है।',
  photo_invalid: 'यह फ़ोटो खुल नहीं पाई। कोई दूसरी फ़ोटो चुनें।',
  pin_expired: 'इस OTP का समय निकल गया। नया OTP मँगाएँ।',
  pin_incorrect: 'यह OTP सही नहीं है।',
  rate_limited: 'बहुत बार कोशिश हो चुकी है। थोड़ी देर रुकें।',
  reschedule_limit_reached:
    'पिकअप का समय 3 बार बदला जा सकता है, और तीनों बार बदल चुका है।',
  service_unavailable: 'हमारी तरफ़ से दिक्कत है। एक मिनट बाद फिर कोशिश करें।',
  slot_full: 'यह समय अभी-अभी भर गया। कोई और समय चुनें।',
  slot_unavailable: 'यह समय अब खाली नहीं है। कोई और समय चुनें।',
  timeout: 'बहुत देर लग रही है। इंटरनेट देखकर फिर कोशिश करें।',
  unexpected: UNEXPECTED,
  upload_limit_reached: 'अभी के लिए बहुत फ़ोटो भेजी जा चुकी हैं। बाद में कोशिश करें।',
  validation_failed: 'कुछ जानकारी सही नहीं है। जाँचकर फिर कोशिश करें।',
};
