import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  PhoneEntry: undefined;
  /** `phone` is in E.164 format. */
  PinVerify: { phone: string };
  DeletionReceived: { deletionDueAt: string };
  DeletionPending: undefined;
  FirstAreaSelect: undefined;
  Home: undefined;
  AreaSelect: undefined;
  RateList: { categoryId: string; rateItemId?: string };
  RateSearch: undefined;
  BookPickup:
    | {
        /** A category to preselect. */
        categoryId?: string;
        /** A past order to prefill the form from. */
        repeatOrderId?: string;
        /** An address that the address form has just created. */
        addressId?: string;
      }
    | undefined;
  Camera: undefined;
  Orders: undefined;
  OrderDetail: { orderId: string; isNewBooking?: boolean };
  PhotoViewer: { orderId: string; photoIndex: number };
  ProblemReport: { orderId: string };
  Addresses: undefined;
  AddressForm: { addressId?: string; isForBooking?: boolean } | undefined;
  Profile: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
