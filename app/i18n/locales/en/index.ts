import { addresses } from './addresses';
import { areas } from './areas';
import { auth } from './auth';
import { booking } from './booking';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { orders } from './orders';
import { profile } from './profile';
import { rates } from './rates';
import { slots } from './slots';
import { time } from './time';

export const en = {
  addresses,
  areas,
  auth,
  booking,
  common,
  errors,
  home,
  orders,
  profile,
  rates,
  slots,
  time,
};
