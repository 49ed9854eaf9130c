import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAddresses: build.query<ListAddressesApiResponse, ListAddressesApiArg>({
      query: () => ({ url: `/addresses` }),
    }),
    createAddress: build.mutation<
      CreateAddressApiResponse,
      CreateAddressApiArg
    >({
      query: (queryArg) => ({
        url: `/addresses`,
        method: "POST",
        body: queryArg,
      }),
    }),
    updateAddress: build.mutation<
      UpdateAddressApiResponse,
      UpdateAddressApiArg
    >({
      query: (queryArg) => ({
        url: `/addresses/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.addressFieldsRequest,
      }),
    }),
    deleteAddress: build.mutation<
      DeleteAddressApiResponse,
      DeleteAddressApiArg
    >({
      query: (queryArg) => ({
        url: `/addresses/${encodeURIComponent(String(queryArg))}`,
        method: "DELETE",
      }),
    }),
    listAreas: build.query<ListAreasApiResponse, ListAreasApiArg>({
      query: () => ({ url: `/areas` }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/request-code`,
        method: "POST",
        body: queryArg,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: "POST" }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg,
      }),
    }),
    listCategories: build.query<
      ListCategoriesApiResponse,
      ListCategoriesApiArg
    >({
      query: () => ({ url: `/categories` }),
    }),
    getCategoryIcon: build.query<
      GetCategoryIconApiResponse,
      GetCategoryIconApiArg
    >({
      query: (queryArg) => ({
        url: `/categories/icons/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
      query: () => ({ url: `/config` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({ url: `/me`, method: "PATCH", body: queryArg }),
    }),
    requestDeletion: build.mutation<
      RequestDeletionApiResponse,
      RequestDeletionApiArg
    >({
      query: () => ({ url: `/me/deletion`, method: "POST" }),
    }),
    withdrawDeletion: build.mutation<
      WithdrawDeletionApiResponse,
      WithdrawDeletionApiArg
    >({
      query: () => ({ url: `/me/deletion`, method: "DELETE" }),
    }),
    getDataExport: build.query<GetDataExportApiResponse, GetDataExportApiArg>({
      query: () => ({ url: `/me/export` }),
    }),
    getSummary: build.query<GetSummaryApiResponse, GetSummaryApiArg>({
      query: () => ({ url: `/me/summary` }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          cursor: queryArg.cursor,
          status: queryArg.status,
        },
      }),
    }),
    createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
      query: (queryArg) => ({ url: `/orders`, method: "POST", body: queryArg }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg))}`,
      }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
        body: queryArg.cancellationRequest,
      }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/photos`,
        method: "POST",
        body: queryArg.photoUploadRequest,
      }),
    }),
    createProblemReport: build.mutation<
      CreateProblemReportApiResponse,
      CreateProblemReportApiArg
    >({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/problem-reports`,
        method: "POST",
        body: queryArg.problemReportRequest,
      }),
    }),
    rescheduleOrder: build.mutation<
      RescheduleOrderApiResponse,
      RescheduleOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/reschedule`,
        method: "POST",
        body: queryArg.rescheduleRequest,
      }),
    }),
    createDraft: build.mutation<CreateDraftApiResponse, CreateDraftApiArg>({
      query: () => ({ url: `/orders/drafts`, method: "POST" }),
    }),
    getPhotoFile: build.query<GetPhotoFileApiResponse, GetPhotoFileApiArg>({
      query: (queryArg) => ({
        url: `/photos/${encodeURIComponent(String(queryArg.id))}/${encodeURIComponent(String(queryArg.variant))}`,
        params: {
          expires: queryArg.expires,
          signature: queryArg.signature,
        },
      }),
    }),
    listRates: build.query<ListRatesApiResponse, ListRatesApiArg>({
      query: (queryArg) => ({
        url: `/rates`,
        params: {
          categoryId: queryArg,
        },
      }),
    }),
    getRateHistory: build.query<
      GetRateHistoryApiResponse,
      GetRateHistoryApiArg
    >({
      query: (queryArg) => ({
        url: `/rates/${encodeURIComponent(String(queryArg))}/history`,
      }),
    }),
    listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
      query: (queryArg) => ({
        url: `/slots`,
        params: {
          from: queryArg,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListAddressesApiResponse = /** status 200  */ Address[];
export type ListAddressesApiArg = void;
export type CreateAddressApiResponse = /** status 201  */ Address;
export type CreateAddressApiArg = AddressFieldsRequest;
export type UpdateAddressApiResponse = /** status 200  */ Address;
export type UpdateAddressApiArg = {
  id: string;
  addressFieldsRequest: AddressFieldsRequest;
};
export type DeleteAddressApiResponse = unknown;
export type DeleteAddressApiArg = string;
export type ListAreasApiResponse = /** status 200  */ Area[];
export type ListAreasApiArg = void;
export type RequestCodeApiResponse = /** status 202  */ ResendDelay;
export type RequestCodeApiArg = PinRequest;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type VerifyCodeApiResponse = /** status 200  */ Session;
export type VerifyCodeApiArg = SignInRequest;
export type ListCategoriesApiResponse = /** status 200  */ Category[];
export type ListCategoriesApiArg = void;
export type GetCategoryIconApiResponse = /** status 200  */ Blob;
export type GetCategoryIconApiArg = string;
export type GetConfigApiResponse = /** status 200  */ Config;
export type GetConfigApiArg = void;
export type GetHealthApiResponse = /** status 200  */ Health;
export type GetHealthApiArg = void;
export type GetMeApiResponse = /** status 200  */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200  */ User;
export type UpdateMeApiArg = PatchedProfileRequest;
export type RequestDeletionApiResponse = /** status 200  */ User;
export type RequestDeletionApiArg = void;
export type WithdrawDeletionApiResponse = /** status 200  */ User;
export type WithdrawDeletionApiArg = void;
export type GetDataExportApiResponse = /** status 200  */ {
  [key: string]: unknown;
};
export type GetDataExportApiArg = void;
export type GetSummaryApiResponse = /** status 200  */ Summary;
export type GetSummaryApiArg = void;
export type ListOrdersApiResponse = /** status 200  */ OrderPage;
export type ListOrdersApiArg = {
  /** The `next` value of the previous page. */
  cursor?: string;
  /** May repeat. Without it, every status is listed. */
  status?: ("pending" | "confirmed" | "completed" | "cancelled")[];
};
export type CreateOrderApiResponse =
  /** status 200  */ Order | /** status 201  */ Order;
export type CreateOrderApiArg = BookingRequest;
export type GetOrderApiResponse = /** status 200  */ Order;
export type GetOrderApiArg = string;
export type CancelOrderApiResponse = /** status 200  */ Order;
export type CancelOrderApiArg = {
  id: string;
  cancellationRequest: CancellationRequest;
};
export type UploadPhotoApiResponse = /** status 201  */ OrderPhoto;
export type UploadPhotoApiArg = {
  id: string;
  photoUploadRequest: PhotoUploadRequest;
};
export type CreateProblemReportApiResponse = /** status 201  */ Order;
export type CreateProblemReportApiArg = {
  id: string;
  problemReportRequest: ProblemReportRequest;
};
export type RescheduleOrderApiResponse = /** status 200  */ Order;
export type RescheduleOrderApiArg = {
  id: string;
  rescheduleRequest: RescheduleRequest;
};
export type CreateDraftApiResponse = /** status 201  */ Draft;
export type CreateDraftApiArg = void;
export type GetPhotoFileApiResponse = /** status 200  */ Blob;
export type GetPhotoFileApiArg = {
  expires: number;
  id: string;
  signature: string;
  variant: "full" | "thumbnail";
};
export type ListRatesApiResponse = /** status 200  */ RateItem[];
export type ListRatesApiArg = string | undefined;
export type GetRateHistoryApiResponse = /** status 200  */ RateHistoryPoint[];
export type GetRateHistoryApiArg = string;
export type ListSlotsApiResponse = /** status 200  */ Slot[];
export type ListSlotsApiArg =
  | /** The first day, in India Standard Time. The default is today. */ string
  | undefined;
export type Address = {
  label: string;
  line1: string;
  landmark: string | null;
  areaId: string;
  areaName: string;
  areaNameHi: string | null;
  pincode: string;
  lat: number | null;
  lng: number | null;
  id: string;
  userId: string;
};
export type ErrorCode =
  | "bad_request"
  | "not_authenticated"
  | "not_found"
  | "method_not_allowed"
  | "slot_full"
  | "slot_unavailable"
  | "change_deadline_passed"
  | "reschedule_limit_reached"
  | "order_closed"
  | "address_in_use"
  | "area_inactive"
  | "draft_expired"
  | "draft_already_submitted"
  | "open_order_limit_reached"
  | "address_limit_reached"
  | "upload_limit_reached"
  | "deletion_pending"
  | "payload_too_large"
  | "validation_failed"
  | "pin_incorrect"
  | "pin_expired"
  | "photo_invalid"
  | "phone_locked"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable";
export type ApiError = {
  code: ErrorCode;
  /** Technical English, for logs. */
  message: string;
  attemptsRemaining?: number;
  retryAfterSeconds?: number;
  /** With `rate_limited`: whether an earlier PIN still works. */
  hasLivePin?: boolean;
  /** Error codes by field path, such as `items.0.estWeightKg`. */
  fields?: {
    [key: string]: string[];
  };
};
export type AddressFieldsRequest = {
  label: string;
  line1: string;
  landmark?: string | null;
  areaId: string;
  /** Six digits in any script. Spaces and hyphens are ignored. */
  pincode: string;
  lat?: number | null;
  lng?: number | null;
};
export type Area = {
  id: string;
  name: string;
  nameHi: string | null;
  lat: number;
  lng: number;
  radiusKm: number;
  active: boolean;
};
export type ResendDelay = {
  resendAfterSeconds: number;
};
export type Language = "en" | "hi";
export type PinRequest = {
  /** An Indian mobile number, as typed. */
  phone: string;
  /** The language that the app is showing. */
  language?: Language;
};
export type User = {
  id: string;
  /** E.164. */
  phone: string;
  createdAt: string;
  areaId: string | null;
  language: Language;
  deletionRequestedAt: string | null;
  /** When the data is erased at the latest. */
  deletionDueAt: string | null;
};
export type Session = {
  token: string;
  user: User;
};
export type SignInRequest = {
  /** An Indian mobile number, as typed. */
  phone: string;
  /** The language that the app is showing. */
  language?: Language;
  /** The 6-digit PIN. */
  code: string;
};
export type Category = {
  id: string;
  name: string;
  nameHi: string | null;
  color: string;
  iconUrl: string | null;
  sortOrder: number;
  medianKgRateInr: number | null;
};
export type Config = {
  /** E.164. */
  supportPhone: string;
  /** Append `?language=hi` for Hindi. */
  privacyPolicyUrl: string;
};
export type Health = {
  status: string;
};
export type PatchedProfileRequest = {
  areaId?: string;
  language?: Language;
};
export type Summary = {
  completedOrderCount: number;
  totalEarningsInr: number;
  /** The sum of the receipt lines that were weighed. */
  soldWeightKg: number;
};
export type OrderStatus = "pending" | "confirmed" | "completed" | "cancelled";
export type OrderRow = {
  id: string;
  reference: string;
  status: OrderStatus;
  slotStart: string;
  slotEnd: string;
  quotedInr: number | null;
  finalInr: number | null;
  createdAt: string;
  categoryIds: string[];
  addressLabel: string;
  thumbnailUrl: string | null;
};
export type OrderPage = {
  results: OrderRow[];
  /** The `cursor` of the next page. */
  next: string | null;
};
export type PostalAddress = {
  label: string;
  line1: string;
  landmark: string | null;
  areaId: string;
  areaName: string;
  areaNameHi: string | null;
  pincode: string;
  lat: number | null;
  lng: number | null;
};
export type OrderItem = {
  categoryId: string;
  name: string;
  nameHi: string | null;
  color: string;
  estWeightKg: number | null;
};
export type OrderPhoto = {
  id: string;
  storageKey: string;
  width: number;
  height: number;
  uploadedAt: string;
  url: string;
  thumbnailUrl: string;
};
export type OrderEventType =
  | "booked"
  | "confirmed"
  | "quote_revised"
  | "collector_assigned"
  | "rescheduled"
  | "address_changed"
  | "completed"
  | "cancelled"
  | "problem_reported"
  | "problem_resolved";
export type Actor = "seller" | "operator" | "system";
export type OrderEvent = {
  type: OrderEventType;
  occurredAt: string;
  actor: Actor;
};
export type Collector = {
  name: string;
  /** Null once the order is closed. */
  phone: string | null;
};
export type Unit = "kg" | "piece";
export type ReceiptLine = {
  name: string;
  nameHi: string | null;
  unit: Unit;
  quantity: number;
  rateInr: number;
  amountInr: number;
};
export type PaymentMethod = "cash" | "upi";
export type Order = {
  id: string;
  reference: string;
  status: OrderStatus;
  slotStart: string;
  slotEnd: string;
  quotedInr: number | null;
  finalInr: number | null;
  createdAt: string;
  userId: string;
  notes: string | null;
  /** The last moment at which an open order can be cancelled or rescheduled. */
  modifiableUntil: string;
  rescheduleCount: number;
  reschedulesRemaining: number;
  /** Null once the saved address is deleted. */
  addressId: string | null;
  address: PostalAddress;
  items: OrderItem[];
  photos: OrderPhoto[];
  /** Oldest first. */
  events: OrderEvent[];
  collector: Collector | null;
  /** Empty until completion, and if only a total was recorded. */
  receiptLines: ReceiptLine[];
  paymentMethod: PaymentMethod | null;
  cancelledBy: Actor | null;
  cancelReason: string | null;
  isProblemReported: boolean;
};
export type BookingItemRequest = {
  categoryId: string;
  estWeightKg?: number | null;
};
export type BookingRequest = {
  draftId: string;
  photoIds: string[];
  items: BookingItemRequest[];
  addressId: string;
  slotStart: string;
  notes?: string | null;
};
export type CancellationRequest = {
  reason?: string | null;
};
export type PhotoUploadRequest = {
  /** JPEG, PNG or WebP, at most 10 MB and 20 megapixels. */
  photo: Blob;
};
export type ProblemType = "weight" | "rate" | "behaviour" | "other";
export type ProblemReportRequest = {
  type: ProblemType;
  notes?: string | null;
};
export type RescheduleRequest = {
  slotStart: string;
};
export type Draft = {
  id: string;
};
export type RateItem = {
  id: string;
  categoryId: string;
  name: string;
  nameHi: string | null;
  searchTerms: string;
  unit: Unit;
  rateInr: number;
  previousRateInr: number | null;
  rateChangedAt: string | null;
  updatedAt: string;
};
export type RateHistoryPoint = {
  date: string;
  rateInr: number;
};
export type Slot = {
  date: string;
  start: string;
  end: string;
  capacity: number;
  booked: number;
  slotStart: string;
  slotEnd: string;
  isBookable: boolean;
};
export const {
  useListAddressesQuery,
  useLazyListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
  useListAreasQuery,
  useLazyListAreasQuery,
  useRequestCodeMutation,
  useSignOutMutation,
  useVerifyCodeMutation,
  useListCategoriesQuery,
  useLazyListCategoriesQuery,
  useGetCategoryIconQuery,
  useLazyGetCategoryIconQuery,
  useGetConfigQuery,
  useLazyGetConfigQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  useGetDataExportQuery,
  useLazyGetDataExportQuery,
  useGetSummaryQuery,
  useLazyGetSummaryQuery,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useCreateOrderMutation,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useCancelOrderMutation,
  useUploadPhotoMutation,
  useCreateProblemReportMutation,
  useRescheduleOrderMutation,
  useCreateDraftMutation,
  useGetPhotoFileQuery,
  useLazyGetPhotoFileQuery,
  useListRatesQuery,
  useLazyListRatesQuery,
  useGetRateHistoryQuery,
  useLazyGetRateHistoryQuery,
  useListSlotsQuery,
  useLazyListSlotsQuery,
} = injectedRtkApi;
