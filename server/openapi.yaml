openapi: 3.0.3
info:
  title: Tarazu API
  version: 1.0.0
  description: Scrap rates and doorstep pickups.
paths:
  /addresses:
    get:
      operationId: listAddresses
      description: List the saved addresses, oldest first.
      tags:
      - addresses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Address'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    post:
      operationId: createAddress
      description: Save an address. An identical repeat returns the same address.
      tags:
      - addresses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddressFieldsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Address'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: address_limit_reached, area_inactive
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /addresses/{id}:
    put:
      operationId: updateAddress
      description: Replace an address. Its open orders follow the edit.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - addresses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddressFieldsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Address'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: address_in_use, area_inactive
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: deleteAddress
      description: Delete an address that no open order uses.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - addresses
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: address_in_use
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /areas:
    get:
      operationId: listAreas
      description: List the active areas by name. Supports `If-None-Match`.
      tags:
      - areas
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Area'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/request-code:
    post:
      operationId: requestCode
      description: Send a PIN by SMS. The response is the same for known and unknown
        numbers.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PinRequest'
        required: true
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResendDelay'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '423':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: phone_locked
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: rate_limited
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke this request's token. Other devices stay signed in.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchange a PIN for a token. The first sign-in of a number creates
        its account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: pin_expired, pin_incorrect, validation_failed
        '423':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: phone_locked
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /categories:
    get:
      operationId: listCategories
      description: List the active categories in display order. Supports `If-None-Match`.
      tags:
      - categories
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /categories/icons/{id}:
    get:
      operationId: getCategoryIcon
      description: Get the image behind a category's `iconUrl`. A new icon gets a
        new URL.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /config:
    get:
      operationId: getConfig
      description: Return the business's contact details.
      tags:
      - config
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Config'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Answer 200 while the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /me:
    get:
      operationId: getMe
      description: Return the signed-in seller.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    patch:
      operationId: updateMe
      description: Change the seller's area, or the language of their SMS messages.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: area_inactive
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /me/deletion:
    post:
      operationId: requestDeletion
      description: Request erasure, revoke every token, and cancel the orders that
        can still be changed.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    delete:
      operationId: withdrawDeletion
      description: Withdraw the request. Cancelled orders stay cancelled.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /me/export:
    get:
      operationId: getDataExport
      description: Return everything stored about the seller, as a document for them
        to keep.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /me/summary:
    get:
      operationId: getSummary
      description: Return the totals of the seller's completed orders.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Summary'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /orders:
    get:
      operationId: listOrders
      description: List the seller's orders, newest first, 20 to a page.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
        description: The `next` value of the previous page.
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - pending
            - confirmed
            - completed
            - cancelled
            type: string
        description: May repeat. Without it, every status is listed.
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderPage'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
    post:
      operationId: createOrder
      description: Submit a draft. The order takes the draft's id, and an identical
        repeat returns 200.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: area_inactive, deletion_pending, draft_already_submitted, draft_expired,
            open_order_limit_reached, slot_full, slot_unavailable
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /orders/{id}:
    get:
      operationId: getOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      description: Cancel an order and release its slot.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancellationRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: change_deadline_passed, order_closed
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /orders/{id}/photos:
    post:
      operationId: uploadPhoto
      description: Add a photo to the draft with this id.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderPhoto'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: draft_already_submitted, draft_expired, upload_limit_reached
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: photo_invalid, validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /orders/{id}/problem-reports:
    post:
      operationId: createProblemReport
      description: Report a problem to the operators, and return the order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProblemReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /orders/{id}/reschedule:
    post:
      operationId: rescheduleOrder
      description: Move an order, which returns to pending. Naming its current slot
        changes nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescheduleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: change_deadline_passed, order_closed, reschedule_limit_reached,
            slot_full, slot_unavailable
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: payload_too_large
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /orders/drafts:
    post:
      operationId: createDraft
      description: Create a draft to upload photos to. It holds no slot and expires
        after 7 days.
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Draft'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: deletion_pending, upload_limit_reached
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /photos/{id}/{variant}:
    get:
      operationId: getPhotoFile
      description: Return the JPEG behind a photo's `url` or `thumbnailUrl`.
      parameters:
      - in: query
        name: expires
        schema:
          type: integer
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: signature
        schema:
          type: string
          minLength: 1
        required: true
      - in: path
        name: variant
        schema:
          type: string
          enum:
          - full
          - thumbnail
        required: true
      tags:
      - photos
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /rates:
    get:
      operationId: listRates
      description: List current rates by category and name. Supports `If-None-Match`.
      parameters:
      - in: query
        name: categoryId
        schema:
          type: string
          format: uuid
      tags:
      - rates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RateItem'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /rates/{id}/history:
    get:
      operationId: getRateHistory
      description: List one point for each of the last 30 days on which the item had
        a rate.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RateHistoryPoint'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_found
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
  /slots:
    get:
      operationId: listSlots
      description: List the 35 slots of seven days, in order.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day, in India Standard Time. The default is today.
      tags:
      - slots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: not_authenticated
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: validation_failed
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: service_unavailable
components:
  schemas:
    Actor:
      enum:
      - seller
      - operator
      - system
      type: string
    Address:
      type: object
      description: A saved address.
      properties:
        label:
          type: string
        line1:
          type: string
        landmark:
          type: string
          nullable: true
        areaId:
          type: string
          format: uuid
        areaName:
          type: string
        areaNameHi:
          type: string
          nullable: true
        pincode:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
      required:
      - areaId
      - areaName
      - areaNameHi
      - id
      - label
      - landmark
      - lat
      - line1
      - lng
      - pincode
      - userId
    AddressFieldsRequest:
      type: object
      description: '`lat` and `lng` are the optional pin: send both or neither.'
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 200
        line1:
          type: string
          minLength: 1
          maxLength: 200
        landmark:
          type: string
          nullable: true
          maxLength: 200
        areaId:
          type: string
          format: uuid
        pincode:
          type: string
          minLength: 1
          description: Six digits in any script. Spaces and hyphens are ignored.
          maxLength: 20
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      required:
      - areaId
      - label
      - line1
      - pincode
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English, for logs.
        attemptsRemaining:
          type: integer
        retryAfterSeconds:
          type: integer
        hasLivePin:
          type: boolean
          description: 'With `rate_limited`: whether an earlier PIN still works.'
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Error codes by field path, such as `items.0.estWeightKg`.
      required:
      - code
      - message
    Area:
      type: object
      description: An area in which pickups are offered.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        nameHi:
          type: string
          nullable: true
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        radiusKm:
          type: number
          format: double
        active:
          type: boolean
      required:
      - active
      - id
      - lat
      - lng
      - name
      - nameHi
      - radiusKm
    BookingItemRequest:
      type: object
      properties:
        categoryId:
          type: string
          format: uuid
        estWeightKg:
          type: number
          format: double
          maximum: 10000
          minimum: 0.01
          nullable: true
      required:
      - categoryId
    BookingRequest:
      type: object
      properties:
        draftId:
          type: string
          format: uuid
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
          minItems: 1
        items:
          type: array
          items:
            $ref: '#/components/schemas/BookingItemRequest'
          maxItems: 50
          minItems: 1
        addressId:
          type: string
          format: uuid
        slotStart:
          type: string
          format: date-time
        notes:
          type: string
          nullable: true
          maxLength: 500
      required:
      - addressId
      - draftId
      - items
      - photoIds
      - slotStart
    CancellationRequest:
      type: object
      properties:
        reason:
          type: string
          nullable: true
          maxLength: 500
    Category:
      type: object
      description: A group of items of similar value. `medianKgRateInr` is null without
        a kg rate.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        nameHi:
          type: string
          nullable: true
        color:
          type: string
        iconUrl:
          type: string
          format: uri
          nullable: true
        sortOrder:
          type: integer
        medianKgRateInr:
          type: number
          format: double
          nullable: true
      required:
      - color
      - iconUrl
      - id
      - medianKgRateInr
      - name
      - nameHi
      - sortOrder
    Collector:
      type: object
      properties:
        name:
          type: string
        phone:
          type: string
          nullable: true
          description: Null once the order is closed.
      required:
      - name
      - phone
    Config:
      type: object
      properties:
        supportPhone:
          type: string
          description: E.164.
        privacyPolicyUrl:
          type: string
          format: uri
          description: Append `?language=hi` for Hindi.
      required:
      - privacyPolicyUrl
      - supportPhone
    Draft:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    ErrorCode:
      enum:
      - bad_request
      - not_authenticated
      - not_found
      - method_not_allowed
      - slot_full
      - slot_unavailable
      - change_deadline_passed
      - reschedule_limit_reached
      - order_closed
      - address_in_use
      - area_inactive
      - draft_expired
      - draft_already_submitted
      - open_order_limit_reached
      - address_limit_reached
      - upload_limit_reached
      - deletion_pending
      - payload_too_large
      - validation_failed
      - pin_incorrect
      - pin_expired
      - photo_invalid
      - phone_locked
      - rate_limited
      - internal_error
      - service_unavailable
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Language:
      enum:
      - en
      - hi
      type: string
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        status:
          $ref: '#/components/schemas/OrderStatus'
        slotStart:
          type: string
          format: date-time
        slotEnd:
          type: string
          format: date-time
        quotedInr:
          type: number
          format: double
          nullable: true
        finalInr:
          type: number
          format: double
          nullable: true
        createdAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
        notes:
          type: string
          nullable: true
        modifiableUntil:
          type: string
          format: date-time
          description: The last moment at which an open order can be cancelled or
            rescheduled.
        rescheduleCount:
          type: integer
        reschedulesRemaining:
          type: integer
        addressId:
          type: string
          format: uuid
          nullable: true
          description: Null once the saved address is deleted.
        address:
          $ref: '#/components/schemas/PostalAddress'
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderItem'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/OrderPhoto'
        events:
          type: array
          items:
            $ref: '#/components/schemas/OrderEvent'
          description: Oldest first.
        collector:
          allOf:
          - $ref: '#/components/schemas/Collector'
          nullable: true
        receiptLines:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptLine'
          description: Empty until completion, and if only a total was recorded.
        paymentMethod:
          allOf:
          - $ref: '#/components/schemas/PaymentMethod'
          nullable: true
        cancelledBy:
          allOf:
          - $ref: '#/components/schemas/Actor'
          nullable: true
        cancelReason:
          type: string
          nullable: true
        isProblemReported:
          type: boolean
      required:
      - address
      - addressId
      - cancelReason
      - cancelledBy
      - collector
      - createdAt
      - events
      - finalInr
      - id
      - isProblemReported
      - items
      - modifiableUntil
      - notes
      - paymentMethod
      - photos
      - quotedInr
      - receiptLines
      - reference
      - rescheduleCount
      - reschedulesRemaining
      - slotEnd
      - slotStart
      - status
      - userId
    OrderEvent:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/OrderEventType'
        occurredAt:
          type: string
          format: date-time
        actor:
          $ref: '#/components/schemas/Actor'
      required:
      - actor
      - occurredAt
      - type
    OrderEventType:
      enum:
      - booked
      - confirmed
      - quote_revised
      - collector_assigned
      - rescheduled
      - address_changed
      - completed
      - cancelled
      - problem_reported
      - problem_resolved
      type: string
    OrderItem:
      type: object
      description: Carries its category's names and colour, so that a retired category
        still reads.
      properties:
        categoryId:
          type: string
          format: uuid
        name:
          type: string
        nameHi:
          type: string
          nullable: true
        color:
          type: string
        estWeightKg:
          type: number
          format: double
          nullable: true
      required:
      - categoryId
      - color
      - estWeightKg
      - name
      - nameHi
    OrderPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OrderRow'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page.
      required:
      - next
      - results
    OrderPhoto:
      type: object
      description: The URLs need no token and are valid for 24 to 48 hours.
      properties:
        id:
          type: string
          format: uuid
        storageKey:
          type: string
        width:
          type: integer
        height:
          type: integer
        uploadedAt:
          type: string
          format: date-time
        url:
          type: string
          format: uri
        thumbnailUrl:
          type: string
          format: uri
      required:
      - height
      - id
      - storageKey
      - thumbnailUrl
      - uploadedAt
      - url
      - width
    OrderRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        status:
          $ref: '#/components/schemas/OrderStatus'
        slotStart:
          type: string
          format: date-time
        slotEnd:
          type: string
          format: date-time
        quotedInr:
          type: number
          format: double
          nullable: true
        finalInr:
          type: number
          format: double
          nullable: true
        createdAt:
          type: string
          format: date-time
        categoryIds:
          type: array
          items:
            type: string
            format: uuid
        addressLabel:
          type: string
        thumbnailUrl:
          type: string
          format: uri
          nullable: true
      required:
      - addressLabel
      - categoryIds
      - createdAt
      - finalInr
      - id
      - quotedInr
      - reference
      - slotEnd
      - slotStart
      - status
      - thumbnailUrl
    OrderStatus:
      enum:
      - pending
      - confirmed
      - completed
      - cancelled
      type: string
    PatchedProfileRequest:
      type: object
      properties:
        areaId:
          type: string
          format: uuid
        language:
          $ref: '#/components/schemas/Language'
    PaymentMethod:
      enum:
      - cash
      - upi
      type: string
    PhotoUploadRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
          description: JPEG, PNG or WebP, at most 10 MB and 20 megapixels.
      required:
      - photo
    PinRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          description: An Indian mobile number, as typed.
          maxLength: 40
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: The language that the app is showing.
      required:
      - phone
    PostalAddress:
      type: object
      description: Where a pickup takes place.
      properties:
        label:
          type: string
        line1:
          type: string
        landmark:
          type: string
          nullable: true
        areaId:
          type: string
          format: uuid
        areaName:
          type: string
        areaNameHi:
          type: string
          nullable: true
        pincode:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
      required:
      - areaId
      - areaName
      - areaNameHi
      - label
      - landmark
      - lat
      - line1
      - lng
      - pincode
    ProblemReportRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/ProblemType'
        notes:
          type: string
          nullable: true
          maxLength: 500
      required:
      - type
    ProblemType:
      enum:
      - weight
      - rate
      - behaviour
      - other
      type: string
    RateHistoryPoint:
      type: object
      description: The rate at the end of a day in India Standard Time.
      properties:
        date:
          type: string
          format: date
        rateInr:
          type: number
          format: double
      required:
      - date
      - rateInr
    RateItem:
      type: object
      description: '`previousRateInr` and `rateChangedAt` are null until the rate
        first changes.'
      properties:
        id:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
        name:
          type: string
        nameHi:
          type: string
          nullable: true
        searchTerms:
          type: string
        unit:
          $ref: '#/components/schemas/Unit'
        rateInr:
          type: number
          format: double
        previousRateInr:
          type: number
          format: double
          nullable: true
        rateChangedAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - categoryId
      - id
      - name
      - nameHi
      - previousRateInr
      - rateChangedAt
      - rateInr
      - searchTerms
      - unit
      - updatedAt
    ReceiptLine:
      type: object
      properties:
        name:
          type: string
        nameHi:
          type: string
          nullable: true
        unit:
          $ref: '#/components/schemas/Unit'
        quantity:
          type: number
          format: double
        rateInr:
          type: number
          format: double
        amountInr:
          type: number
          format: double
      required:
      - amountInr
      - name
      - nameHi
      - quantity
      - rateInr
      - unit
    RescheduleRequest:
      type: object
      properties:
        slotStart:
          type: string
          format: date-time
      required:
      - slotStart
    ResendDelay:
      type: object
      properties:
        resendAfterSeconds:
          type: integer
      required:
      - resendAfterSeconds
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          description: An Indian mobile number, as typed.
          maxLength: 40
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: The language that the app is showing.
        code:
          type: string
          minLength: 1
          description: The 6-digit PIN.
          maxLength: 20
      required:
      - code
      - phone
    Slot:
      type: object
      description: A two-hour pickup slot. `date`, `start` and `end` are in India
        Standard Time.
      properties:
        date:
          type: string
          format: date
        start:
          type: string
          pattern: ^[0-9]{2}:[0-9]{2}$
        end:
          type: string
          pattern: ^[0-9]{2}:[0-9]{2}$
        capacity:
          type: integer
        booked:
          type: integer
        slotStart:
          type: string
          format: date-time
        slotEnd:
          type: string
          format: date-time
        isBookable:
          type: boolean
      required:
      - booked
      - capacity
      - date
      - end
      - isBookable
      - slotEnd
      - slotStart
      - start
    Summary:
      type: object
      properties:
        completedOrderCount:
          type: integer
        totalEarningsInr:
          type: number
          format: double
        soldWeightKg:
          type: number
          format: double
          description: The sum of the receipt lines that were weighed.
      required:
      - completedOrderCount
      - soldWeightKg
      - totalEarningsInr
    Unit:
      enum:
      - kg
      - piece
      type: string
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        phone:
          type: string
          description: E.164.
        createdAt:
          type: string
          format: date-time
        areaId:
          type: string
          format: uuid
          nullable: true
        language:
          $ref: '#/components/schemas/Language'
        deletionRequestedAt:
          type: string
          format: date-time
          nullable: true
        deletionDueAt:
          type: string
          format: date-time
          nullable: true
          description: When the data is erased at the latest.
      required:
      - areaId
      - createdAt
      - deletionDueAt
      - deletionRequestedAt
      - id
      - language
      - phone
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
