openapi: 3.0.3
info:
  title: Prumo API
  version: 1.0.0
paths:
  /announcements:
    get:
      operationId: announcements_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: read
        schema:
          type: boolean
      tags:
      - announcements
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAnnouncementList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: announcements_create
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnnouncementCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /announcements/{id}:
    get:
      operationId: announcements_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - announcements
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: announcements_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAnnouncementUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: announcements_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - announcements
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /announcements/{id}/read:
    post:
      operationId: announcements_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - announcements
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /announcements/{id}/receipts:
    get:
      operationId: announcements_receipts_list
      description: Lists every active member, with the time at which they read the
        announcement.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - announcements
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAnnouncementReceiptList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant:
    post:
      operationId: assistant_create
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantMessage'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/messages:
    get:
      operationId: assistant_messages_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAssistantMessageList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: assistant_messages_destroy
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/suggestions:
    get:
      operationId: assistant_suggestions_retrieve
      description: Lists questions for the caller's role. The chat calls it on opening.
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Suggestions'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /audit-logs:
    get:
      operationId: audit_logs_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: entity
        schema:
          type: string
          x-spec-enum-id: 983d4005d0569dbe
          enum:
          - announcement
          - contract
          - customer_request
          - deletion_request
          - finance_settings
          - invoice
          - location
          - member
          - member_rate
          - notification
          - order_comment
          - payout
          - pix_key
          - service_order
          - shift
          - stock_item
          - stock_movement
          - stock_request
          - tenant
          - time_entry
          - time_entry_import
          - transaction
      - in: query
        name: entity_id
        schema:
          type: string
          format: uuid
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
      tags:
      - audit-logs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditLogList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /audit-logs/{id}:
    get:
      operationId: audit_logs_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - audit-logs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditLogDetail'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/invitation:
    post:
      operationId: auth_invitation_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/invitation/accept:
    post:
      operationId: auth_invitation_accept_create
      description: '`password` is the existing account''s, or the one to set on a
        new account.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationAcceptRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: auth_login_create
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
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset:
    post:
      operationId: auth_reset_create
      description: Answers the same whether or not the account exists.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset/confirm:
    post:
      operationId: auth_reset_confirm_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /company:
    patch:
      operationId: company_partial_update
      tags:
      - company
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTenantUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tenant'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /company/logo:
    put:
      operationId: company_logo_update
      tags:
      - company
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/LogoRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tenant'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: company_logo_destroy
      tags:
      - company
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tenant'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /company/setup:
    get:
      operationId: company_setup_retrieve
      tags:
      - company
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SetupProgress'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contracts:
    get:
      operationId: contracts_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: da18659620c74b54
          enum:
          - closed
          - open
      tags:
      - contracts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedContractList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: contracts_create
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContractCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contracts/{id}:
    get:
      operationId: contracts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - contracts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: contracts_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedContractUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contracts/{id}/billable-work:
    get:
      operationId: contracts_billable_work_retrieve
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - contracts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillableWork'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contracts/{id}/close:
    post:
      operationId: contracts_close_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - contracts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contracts/{id}/finance:
    get:
      operationId: contracts_finance_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - contracts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractFinance'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contracts/{id}/reopen:
    post:
      operationId: contracts_reopen_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - contracts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contracts/{id}/repricing-preview:
    get:
      operationId: contracts_repricing_preview_retrieve
      description: Counts the pending entries that a new piece rate would re-price.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - contracts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PieceRatePreview'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customer-requests:
    get:
      operationId: customer_requests_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 879d4c9fc3170378
          enum:
          - closed
          - converted
          - new
      tags:
      - customer-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomerRequestList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: customer_requests_create
      tags:
      - customer-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerRequestCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customer-requests/{id}:
    get:
      operationId: customer_requests_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - customer-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: customer_requests_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - customer-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomerRequestUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customer-requests/{id}/close:
    post:
      operationId: customer_requests_close_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - customer-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerRequestCloseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customer-requests/{id}/convert:
    post:
      operationId: customer_requests_convert_create
      description: Return the request's new order. A repeated `client_id` returns
        the same order.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - customer-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerRequestConvertRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceOrder'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customer-requests/{id}/reopen:
    post:
      operationId: customer_requests_reopen_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - customer-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customer-requests/summary:
    get:
      operationId: customer_requests_summary_retrieve
      tags:
      - customer-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomerRequestSummary'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deletion-requests:
    get:
      operationId: deletion_requests_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - deletion-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeletionRequestList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: events_retrieve
      description: "Streams the type and ids of each change that the caller may see.\n\n
        \       A comment line arrives once the stream is live, then every 20 seconds.
        Nothing is replayed,\n        so refetch after the first one. A stream that
        ends before it means: poll and try again.\n        "
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/LiveEvent'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/balance:
    get:
      operationId: finance_balance_retrieve
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      tags:
      - finance
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BalanceHistory'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /finance/settings:
    get:
      operationId: finance_settings_retrieve
      tags:
      - finance
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceSettings'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: finance_settings_partial_update
      tags:
      - finance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFinanceSettingsUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FinanceSettings'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: Answers 200 when the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices:
    get:
      operationId: invoices_list
      parameters:
      - in: query
        name: contract_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: status
        schema:
          type: string
          enum:
          - cancelled
          - draft
          - issued
          - overdue
          - paid
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvoiceList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: invoices_create
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/{id}:
    get:
      operationId: invoices_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: invoices_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedInvoiceUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/{id}/cancel:
    post:
      operationId: invoices_cancel_create
      description: Cancels a draft or unpaid invoice. Its entries are billable again,
        unless settled.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/{id}/issue:
    post:
      operationId: invoices_issue_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/{id}/pay:
    post:
      operationId: invoices_pay_create
      description: Creates the `in` transaction. Repeating the same payment changes
        nothing.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoicePaymentRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/{id}/pdf:
    get:
      operationId: invoices_pdf_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/{id}/pix:
    get:
      operationId: invoices_pix_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoicePix'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/{id}/undo-payment:
    post:
      operationId: invoices_undo_payment_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/from-work:
    post:
      operationId: invoices_from_work_create
      description: Creates a draft that holds the contract's approved, unbilled entries
        of the period.
      tags:
      - invoices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceFromWorkRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invoices/totals:
    get:
      operationId: invoices_totals_retrieve
      tags:
      - invoices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoiceTotals'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations:
    get:
      operationId: locations_list
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - locations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLocationList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: locations_create
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/{id}:
    get:
      operationId: locations_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - locations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: locations_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - locations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLocationUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/{id}/archive:
    post:
      operationId: locations_archive_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - locations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /locations/{id}/restore:
    post:
      operationId: locations_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - locations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Location'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/companies:
    get:
      operationId: me_companies_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTenantList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/data:
    get:
      operationId: me_data_retrieve
      description: 'The caller''s account and data: in this company, or with `grant`
        in every company.'
      parameters:
      - in: query
        name: grant
        schema:
          type: string
          minLength: 1
          maxLength: 200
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
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/data/grant:
    post:
      operationId: me_data_grant_create
      description: Exchange the password for the `grant` of `GET /me/data`, valid
        for 5 minutes.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DownloadGrant'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/deletion-request:
    get:
      operationId: me_deletion_request_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnDeletionState'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: me_deletion_request_create
      description: Ask for the caller's personal data to be deleted in every company.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeletionRequestCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/deletion-request/withdraw:
    post:
      operationId: me_deletion_request_withdraw_create
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/device-token:
    put:
      operationId: me_device_token_update
      description: Stores the push address of this session's device.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/devices:
    get:
      operationId: me_devices_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/devices/{id}:
    delete:
      operationId: me_devices_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/notification-settings:
    get:
      operationId: me_notification_settings_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_notification_settings_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettingsUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/password:
    post:
      operationId: me_password_create
      description: Ends the account's other sessions.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/pix-key:
    get:
      operationId: me_pix_key_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixKey'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: me_pix_key_update
      description: Set the caller's own key. No route sets another person's.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PixKeyUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixKey'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members:
    get:
      operationId: members_list
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: role
        schema:
          type: string
          x-spec-enum-id: 8956a5ab08290bcc
          enum:
          - admin
          - provider
          - staff
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: members_create
      description: Adds the person and mails the invitation.
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}:
    get:
      operationId: members_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: members_partial_update
      description: New rates re-price the pending entries that they cover.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/anonymize:
    post:
      operationId: members_anonymize_create
      description: Delete the personal data of a person without an account. `password`
        is the caller's.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - members
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordConfirmationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/deactivation-preview:
    get:
      operationId: members_deactivation_preview_retrieve
      description: What still depends on the member. None of it prevents the deactivation.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeactivationPreview'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/history:
    get:
      operationId: members_history_retrieve
      description: The months with entries since this month of last year, newest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberHistory'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/payment-records:
    get:
      operationId: members_payment_records_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/rate-preview:
    get:
      operationId: members_rate_preview_retrieve
      description: Counts the pending entries that these rates would re-price, and
        stores nothing.
      parameters:
      - in: query
        name: corrects_first_rates
        schema:
          type: boolean
        description: Replaces the first rates, and ignores `rates_effective_from`.
      - in: query
        name: daily_rate
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: query
        name: hourly_rate
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: query
        name: rates_effective_from
        schema:
          type: string
          format: date
        description: Defaults to today.
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RatePreview'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/rates:
    get:
      operationId: members_rates_list
      description: Newest first. The oldest rates also cover every date before their
        own.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberRateList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/resend-invitation:
    post:
      operationId: members_resend_invitation_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/revoke-invitation:
    post:
      operationId: members_revoke_invitation_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members/{id}/time-records:
    get:
      operationId: members_time_records_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: notifications_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: read
        schema:
          type: boolean
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}:
    get:
      operationId: notifications_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{id}/read:
    post:
      operationId: notifications_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read-all:
    post:
      operationId: notifications_read_all_create
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/summary:
    get:
      operationId: notifications_summary_retrieve
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSummary'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /order-comments/{id}:
    patch:
      operationId: order_comments_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - order-comments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrderCommentUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderComment'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: order_comments_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - order-comments
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts:
    get:
      operationId: payouts_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 137e8469338d55a4
          enum:
          - cancelled
          - paid
          - unpaid
      tags:
      - payouts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayoutList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: payouts_create
      tags:
      - payouts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayoutCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/{id}:
    get:
      operationId: payouts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - payouts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/{id}/adjust:
    post:
      operationId: payouts_adjust_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - payouts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayoutAdjustRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/{id}/cancel:
    post:
      operationId: payouts_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - payouts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/{id}/entries:
    get:
      operationId: payouts_entries_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - payouts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStatementEntryList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/{id}/pay:
    post:
      operationId: payouts_pay_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - payouts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayoutPayRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/{id}/pdf:
    get:
      operationId: payouts_pdf_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - payouts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/{id}/pix:
    get:
      operationId: payouts_pix_retrieve
      description: The payee's key and the BR Code for the exact amount, while the
        payout is unpaid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - payouts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixPayment'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/{id}/undo-payment:
    post:
      operationId: payouts_undo_payment_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - payouts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/batch:
    post:
      operationId: payouts_batch_create
      description: Create one payout for each person who is owed work in the period.
      tags:
      - payouts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayoutBatchCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutBatch'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutBatch'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /payouts/owed:
    get:
      operationId: payouts_owed_retrieve
      description: 'Approved work that is in no payout: everyone''s for an admin,
        otherwise the caller''s.'
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
      tags:
      - payouts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwedSummary'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/cash-flow:
    get:
      operationId: reports_cash_flow_retrieve
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: format
        schema:
          allOf:
          - $ref: '#/components/schemas/ReportFormat'
          default: json
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashFlowReport'
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/contract-progress:
    get:
      operationId: reports_contract_progress_retrieve
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: format
        schema:
          allOf:
          - $ref: '#/components/schemas/ReportFormat'
          default: json
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContractProgressReport'
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/hours-by-person:
    get:
      operationId: reports_hours_by_person_retrieve
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: format
        schema:
          allOf:
          - $ref: '#/components/schemas/ReportFormat'
          default: json
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HoursByPersonReport'
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/stock-movements:
    get:
      operationId: reports_stock_movements_retrieve
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: format
        schema:
          allOf:
          - $ref: '#/components/schemas/ReportFormat'
          default: json
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockMovementsReport'
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/time-entries:
    get:
      operationId: reports_time_entries_retrieve
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: format
        schema:
          allOf:
          - $ref: '#/components/schemas/ReportFormat'
          default: json
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntriesReport'
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders:
    get:
      operationId: service_orders_list
      parameters:
      - in: query
        name: contract_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: location_id
        schema:
          type: string
          format: uuid
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
      - in: query
        name: open
        schema:
          type: boolean
      - in: query
        name: search
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: dc3caca8415475bd
          enum:
          - cancelled
          - done
          - in_progress
          - new
          - scheduled
      - in: query
        name: unassigned
        schema:
          type: boolean
      tags:
      - service-orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedServiceOrderList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: service_orders_create
      tags:
      - service-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceOrder'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceOrder'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders/{id}:
    get:
      operationId: service_orders_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - service-orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceOrder'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: service_orders_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - service-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrderUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceOrder'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders/{id}/activity:
    get:
      operationId: service_orders_activity_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - service-orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderActivity'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders/{id}/cancel:
    post:
      operationId: service_orders_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - service-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCancelRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderStatusChange'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders/{id}/comments:
    post:
      operationId: service_orders_comments_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - service-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCommentCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderComment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderComment'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders/{id}/complete:
    post:
      operationId: service_orders_complete_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - service-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderStatusCreateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderStatusChange'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders/{id}/reopen:
    post:
      operationId: service_orders_reopen_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - service-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderStatusCreateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderStatusChange'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders/{id}/start:
    post:
      operationId: service_orders_start_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - service-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderStatusCreateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderStatusChange'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders/{id}/undo-start:
    post:
      operationId: service_orders_undo_start_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - service-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderStatusCreateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderStatusChange'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /service-orders/summary:
    get:
      operationId: service_orders_summary_retrieve
      tags:
      - service-orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderSummary'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /settlement:
    get:
      operationId: settlement_retrieve
      tags:
      - settlement
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settlement'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: settlement_update
      description: Mark the work up to these dates as paid and billed outside Prumo.
      tags:
      - settlement
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettlementUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Settlement'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts:
    get:
      operationId: shifts_list
      parameters:
      - in: query
        name: around_today
        schema:
          type: boolean
        description: Within 14 days of today
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: location_id
        schema:
          type: string
          format: uuid
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
      - in: query
        name: order_id
        schema:
          type: string
          format: uuid
      - in: query
        name: upcoming
        schema:
          type: boolean
        description: Starts in the future
      tags:
      - shifts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShiftList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: shifts_create
      description: Book a shift or a series. The response is the first shift.
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts/{id}:
    get:
      operationId: shifts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - shifts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: shifts_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedShiftUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: shifts_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - in: query
        name: scope
        schema:
          $ref: '#/components/schemas/ShiftScope'
      tags:
      - shifts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts/availability:
    get:
      operationId: shifts_availability_retrieve
      description: List each busy member's first shift in the interval. The other
        members are free.
      parameters:
      - in: query
        name: ends_at
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: ignored_shift_id
        schema:
          type: string
          format: uuid
      - in: query
        name: starts_at
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - shifts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts/cancel-future:
    post:
      operationId: shifts_cancel_future_create
      description: Delete the shifts of a member or an order that have not started.
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FutureShiftsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CancelledShifts'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts/occurrences:
    get:
      operationId: shifts_occurrences_retrieve
      description: Preview the dates of a series and their conflicts, without saving.
      parameters:
      - in: query
        name: ends_at
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: repeat_until
        schema:
          type: string
          format: date
      - in: query
        name: repeat_weekdays
        schema:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          maxItems: 7
        description: 0 is Monday.
      - in: query
        name: starts_at
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - shifts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OccurrenceList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shifts/totals:
    get:
      operationId: shifts_totals_retrieve
      description: Count shifts and minutes per start date, and optionally per member
        or location.
      parameters:
      - in: query
        name: date_from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: date_to
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: group_by
        schema:
          $ref: '#/components/schemas/ShiftGrouping'
      - in: query
        name: location_id
        schema:
          type: string
          format: uuid
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
      tags:
      - shifts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftTotalList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-items:
    get:
      operationId: stock_items_list
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: low
        schema:
          type: boolean
      - name: search
        required: false
        in: query
        description: A search term.
        schema:
          type: string
      tags:
      - stock-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockItemList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: stock_items_create
      tags:
      - stock-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockItemCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-items/{id}:
    get:
      operationId: stock_items_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - stock-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: stock_items_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - stock-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStockItemUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-items/{id}/archive:
    post:
      operationId: stock_items_archive_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - stock-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-items/{id}/restore:
    post:
      operationId: stock_items_restore_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - stock-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockItem'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-items/summary:
    get:
      operationId: stock_items_summary_retrieve
      tags:
      - stock-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockSummary'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-movements:
    get:
      operationId: stock_movements_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: item_id
        schema:
          type: string
          format: uuid
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: order_id
        schema:
          type: string
          format: uuid
      tags:
      - stock-movements
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockMovementList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: stock_movements_create
      tags:
      - stock-movements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockMovementCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockMovement'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockMovement'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-requests:
    get:
      operationId: stock_requests_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: order_id
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 4f2c131435b0048f
          enum:
          - approved
          - cancelled
          - declined
          - pending
      tags:
      - stock-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStockRequestList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: stock_requests_create
      tags:
      - stock-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockRequestCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockRequest'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-requests/{id}/approve:
    post:
      operationId: stock_requests_approve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - stock-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-requests/{id}/cancel:
    post:
      operationId: stock_requests_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - stock-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /stock-requests/{id}/decline:
    post:
      operationId: stock_requests_decline_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - stock-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockRequestDeclineRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockRequest'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tenants/{code}/logo:
    get:
      operationId: tenants_logo_retrieve
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - tenants
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tenants/domain-check:
    get:
      operationId: tenants_domain_check_retrieve
      description: 'Tells a proxy whether to obtain a certificate: 200 for a tenant''s
        domain, else 404.'
      parameters:
      - in: query
        name: domain
        schema:
          type: string
          minLength: 1
          maxLength: 253
        description: A tenant's domain or code.
        required: true
      tags:
      - tenants
      responses:
        '200':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tenants/resolve:
    get:
      operationId: tenants_resolve_retrieve
      parameters:
      - in: query
        name: domain
        schema:
          type: string
          minLength: 1
          maxLength: 253
        description: A tenant's domain or code.
        required: true
      tags:
      - tenants
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tenant'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries:
    get:
      operationId: time_entries_list
      parameters:
      - in: query
        name: contract_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: invoice_id
        schema:
          type: string
          format: uuid
        description: Matches no entry unless the caller is an admin.
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
      - in: query
        name: order_id
        schema:
          type: string
          format: uuid
      - in: query
        name: reviewable
        schema:
          type: boolean
        description: When true, only the entries that the caller may approve or reject
          now.
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: e9436f319d54eebe
          enum:
          - approved
          - pending
          - rejected
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimeEntryListItemList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: time_entries_create
      description: A `client_id` that the member already sent returns the stored entry,
        unvalidated.
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeEntryCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/{id}:
    get:
      operationId: time_entries_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: time_entries_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTimeEntryUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: time_entries_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/{id}/history:
    get:
      operationId: time_entries_history_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEntryHistoryItemList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/{id}/reopen:
    post:
      operationId: time_entries_reopen_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/{id}/resubmit:
    post:
      operationId: time_entries_resubmit_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntry'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/approve:
    post:
      operationId: time_entries_approve_create
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewResult'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/import:
    post:
      operationId: time_entries_import_create
      description: 'With `dry_run`, answers 200 with a preview. Otherwise queues the
        import: 202.'
      tags:
      - time-entries
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryImport'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/imports:
    get:
      operationId: time_entries_imports_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimeEntryImportList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/imports/{id}:
    get:
      operationId: time_entries_imports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryImportDetail'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/imports/{id}/rejected-rows:
    get:
      operationId: time_entries_imports_rejected_rows_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/imports/{id}/undo:
    post:
      operationId: time_entries_imports_undo_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryImportDetail'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/imports/template:
    get:
      operationId: time_entries_imports_template_retrieve
      parameters:
      - in: query
        name: format
        schema:
          allOf:
          - $ref: '#/components/schemas/TemplateFormat'
          default: xlsx
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/reject:
    post:
      operationId: time_entries_reject_create
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewResult'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/summary:
    get:
      operationId: time_entries_summary_retrieve
      parameters:
      - in: query
        name: contract_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: invoice_id
        schema:
          type: string
          format: uuid
        description: Matches no entry unless the caller is an admin.
      - in: query
        name: member_id
        schema:
          type: string
          format: uuid
      - in: query
        name: order_id
        schema:
          type: string
          format: uuid
      - in: query
        name: reviewable
        schema:
          type: boolean
        description: When true, only the entries that the caller may approve or reject
          now.
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: e9436f319d54eebe
          enum:
          - approved
          - pending
          - rejected
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EntrySummary'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/week-sheet:
    get:
      operationId: time_entries_week_sheet_retrieve
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Any date of the week. Defaults to today.
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeekSheet'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions:
    get:
      operationId: transactions_list
      parameters:
      - in: query
        name: category
        schema:
          type: string
      - in: query
        name: contract_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - name: limit
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: paid
        schema:
          type: boolean
      - in: query
        name: type
        schema:
          type: string
          x-spec-enum-id: 0f24e466029e9822
          enum:
          - in
          - out
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTransactionList'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: transactions_create
      tags:
      - transactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransactionCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}:
    get:
      operationId: transactions_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: transactions_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - transactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTransactionUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: transactions_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}/pay:
    post:
      operationId: transactions_pay_create
      description: Marks the transaction as paid, and dates it today.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/categories:
    get:
      operationId: transactions_categories_retrieve
      description: The categories of the latest transactions, the most used first.
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionCategories'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/totals:
    get:
      operationId: transactions_totals_retrieve
      parameters:
      - in: query
        name: category
        schema:
          type: string
      - in: query
        name: contract_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date_from
        schema:
          type: string
          format: date
      - in: query
        name: date_to
        schema:
          type: string
          format: date
      - in: query
        name: paid
        schema:
          type: boolean
      - in: query
        name: type
        schema:
          type: string
          x-spec-enum-id: 0f24e466029e9822
          enum:
          - in
          - out
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionTotals'
          description: ''
        4XX:
          description: A refusal with a stable code.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AdjustmentInputRequest:
      type: object
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      required:
      - amount
      - description
    Announcement:
      type: object
      description: '`read_count` and `recipient_count` are null except for admins.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
          maxLength: 200
        body:
          type: string
          readOnly: true
        author_name:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        read:
          type: boolean
          readOnly: true
        read_count:
          type: integer
          readOnly: true
          nullable: true
        recipient_count:
          type: integer
          readOnly: true
          nullable: true
      required:
      - author_name
      - body
      - created_at
      - id
      - read
      - read_count
      - recipient_count
      - title
    AnnouncementCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - body
      - title
    AnnouncementReceipt:
      type: object
      description: '`id` is the member''s.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 200
        read_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - id
      - name
      - read_at
    ApprovalRequest:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/EntryVersionRequest'
          maxItems: 500
          minItems: 1
      required:
      - entries
    AssistantMessage:
      type: object
      description: When `outcome` is `answered`, the first line of `text` states what
        was understood.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        client_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        question:
          type: string
          readOnly: true
        text:
          type: string
          readOnly: true
        refs:
          type: array
          items:
            $ref: '#/components/schemas/AssistantReference'
          readOnly: true
        suggestions:
          type: array
          items:
            type: string
          readOnly: true
        intent:
          allOf:
          - $ref: '#/components/schemas/Intent'
          readOnly: true
        outcome:
          allOf:
          - $ref: '#/components/schemas/Outcome'
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - client_id
      - created_at
      - id
      - intent
      - outcome
      - question
      - refs
      - suggestions
      - text
    AssistantReference:
      type: object
      description: A null `id` refers to the list of `type`, and `filters` holds the
        question's scope.
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/Entity'
          readOnly: true
        id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        label:
          type: string
          readOnly: true
        detail:
          type: string
          readOnly: true
        filters:
          allOf:
          - $ref: '#/components/schemas/ListFilters'
          readOnly: true
          nullable: true
      required:
      - detail
      - filters
      - id
      - label
      - type
    AuditFieldChange:
      type: object
      properties:
        label:
          type: string
          readOnly: true
        before:
          type: string
          readOnly: true
          nullable: true
        after:
          type: string
          readOnly: true
          nullable: true
      required:
      - after
      - before
      - label
    AuditLog:
      type: object
      description: |-
        `member_id` is null for the system.

        `owner_name` says whose entry, shift or request it is, unless `sentence` has the same name.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        action:
          type: string
          readOnly: true
          maxLength: 40
        entity:
          allOf:
          - $ref: '#/components/schemas/Entity'
          readOnly: true
        entity_id:
          type: string
          format: uuid
          readOnly: true
        sentence:
          type: string
          readOnly: true
        owner_name:
          type: string
          nullable: true
          readOnly: true
        before:
          readOnly: true
          nullable: true
        after:
          readOnly: true
          nullable: true
        at:
          type: string
          format: date-time
          readOnly: true
      required:
      - action
      - after
      - at
      - before
      - entity
      - entity_id
      - id
      - member_id
      - owner_name
      - sentence
    AuditLogDetail:
      type: object
      description: '`changes` words `before` and `after`. `link` is null when the
        record was deleted.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        action:
          type: string
          readOnly: true
          maxLength: 40
        entity:
          allOf:
          - $ref: '#/components/schemas/Entity'
          readOnly: true
        entity_id:
          type: string
          format: uuid
          readOnly: true
        sentence:
          type: string
          readOnly: true
        owner_name:
          type: string
          nullable: true
          readOnly: true
        before:
          readOnly: true
          nullable: true
        after:
          readOnly: true
          nullable: true
        at:
          type: string
          format: date-time
          readOnly: true
        changes:
          type: array
          items:
            $ref: '#/components/schemas/AuditFieldChange'
          readOnly: true
        link:
          allOf:
          - $ref: '#/components/schemas/RecordLink'
          nullable: true
          readOnly: true
      required:
      - action
      - after
      - at
      - before
      - changes
      - entity
      - entity_id
      - id
      - link
      - member_id
      - owner_name
      - sentence
    Availability:
      type: object
      properties:
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/ShiftConflict'
          readOnly: true
      required:
      - conflicts
    BalanceDay:
      type: object
      properties:
        date:
          type: string
          format: date
          readOnly: true
        balance:
          type: string
          format: decimal
          readOnly: true
        forecast:
          type: string
          format: decimal
          readOnly: true
          nullable: true
          description: The balance if all that is due by `date` is paid. Null before
            today.
      required:
      - balance
      - date
      - forecast
    BalanceHistory:
      type: object
      properties:
        today:
          type: string
          format: date
          readOnly: true
        starting_balance:
          type: string
          format: decimal
          readOnly: true
          description: The balance before `date_from`.
        totals:
          allOf:
          - $ref: '#/components/schemas/TransactionTotals'
          readOnly: true
        open_invoice_amount:
          type: string
          format: decimal
          readOnly: true
          description: 'The open invoices in the forecast: those due by `date_to`,
            overdue or not.'
        days:
          type: array
          items:
            $ref: '#/components/schemas/BalanceDay'
          readOnly: true
      required:
      - days
      - open_invoice_amount
      - starting_balance
      - today
      - totals
    BillableWork:
      type: object
      properties:
        entry_count:
          type: integer
          readOnly: true
        minutes:
          type: integer
          readOnly: true
        value:
          type: string
          format: decimal
          readOnly: true
        markup_percent:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        suggested_amount:
          type: string
          format: decimal
          readOnly: true
        pending_count:
          type: integer
          readOnly: true
          description: Entries that still await approval.
      required:
      - entry_count
      - markup_percent
      - minutes
      - pending_count
      - suggested_amount
      - value
    BucketCash:
      type: object
      properties:
        date_from:
          type: string
          format: date
          readOnly: true
        date_to:
          type: string
          format: date
          readOnly: true
        paid_in:
          type: string
          format: decimal
          readOnly: true
        paid_out:
          type: string
          format: decimal
          readOnly: true
      required:
      - date_from
      - date_to
      - paid_in
      - paid_out
    BucketWork:
      type: object
      properties:
        date_from:
          type: string
          format: date
          readOnly: true
        date_to:
          type: string
          format: date
          readOnly: true
        work:
          allOf:
          - $ref: '#/components/schemas/WorkTotals'
          readOnly: true
      required:
      - date_from
      - date_to
      - work
    CancelledShifts:
      type: object
      properties:
        cancelled_count:
          type: integer
          readOnly: true
      required:
      - cancelled_count
    CashFlowReport:
      type: object
      properties:
        date_from:
          type: string
          format: date
          readOnly: true
        date_to:
          type: string
          format: date
          readOnly: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/CategoryCash'
          readOnly: true
        series:
          type: array
          items:
            $ref: '#/components/schemas/BucketCash'
          readOnly: true
        totals:
          allOf:
          - $ref: '#/components/schemas/TransactionTotals'
          readOnly: true
        opening_balance:
          type: string
          format: decimal
          readOnly: true
        closing_balance:
          type: string
          format: decimal
          readOnly: true
      required:
      - closing_balance
      - date_from
      - date_to
      - opening_balance
      - rows
      - series
      - totals
    CategoryCash:
      type: object
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/TransactionType'
          readOnly: true
        category:
          type: string
          readOnly: true
        transaction_count:
          type: integer
          readOnly: true
        paid_amount:
          type: string
          format: decimal
          readOnly: true
        unpaid_amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - category
      - paid_amount
      - transaction_count
      - type
      - unpaid_amount
    CodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - code
    Contract:
      type: object
      description: Budgets and totals are null for providers; `markup_percent` is
        null except for admins.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        customer:
          type: string
          readOnly: true
          maxLength: 200
        code:
          type: string
          readOnly: true
          maxLength: 200
        status:
          allOf:
          - $ref: '#/components/schemas/ContractStatus'
          readOnly: true
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
          nullable: true
        closed_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        piece_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        markup_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        budget_hours:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        budget_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        consumed_minutes:
          type: integer
          readOnly: true
          nullable: true
        consumed_hours:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        consumed_value:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        hours_percent:
          type: integer
          nullable: true
          readOnly: true
        value_percent:
          type: integer
          nullable: true
          readOnly: true
        progress_percent:
          type: integer
          nullable: true
          description: The larger share of the two budgets. None without a budget.
          readOnly: true
      required:
      - budget_amount
      - budget_hours
      - closed_on
      - code
      - consumed_hours
      - consumed_minutes
      - consumed_value
      - customer
      - end_date
      - hours_percent
      - id
      - markup_percent
      - piece_rate
      - progress_percent
      - start_date
      - status
      - value_percent
    ContractCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        customer:
          type: string
          minLength: 1
          maxLength: 200
        code:
          type: string
          maxLength: 200
        budget_hours:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        budget_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        piece_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        markup_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
          nullable: true
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
      required:
      - customer
      - start_date
    ContractFinance:
      type: object
      properties:
        invoiced:
          type: string
          format: decimal
          readOnly: true
        received:
          type: string
          format: decimal
          readOnly: true
        other_income:
          type: string
          format: decimal
          readOnly: true
        labor_cost:
          type: string
          format: decimal
          readOnly: true
        other_costs:
          type: string
          format: decimal
          readOnly: true
        margin:
          type: string
          format: decimal
          readOnly: true
        margin_percent:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        unbilled_value:
          type: string
          format: decimal
          readOnly: true
        unbilled_from:
          type: string
          format: date
          readOnly: true
          nullable: true
        unbilled_to:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - invoiced
      - labor_cost
      - margin
      - margin_percent
      - other_costs
      - other_income
      - received
      - unbilled_from
      - unbilled_to
      - unbilled_value
    ContractProgressReport:
      type: object
      properties:
        date_from:
          type: string
          format: date
          readOnly: true
        date_to:
          type: string
          format: date
          readOnly: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ContractWork'
          readOnly: true
        totals:
          allOf:
          - $ref: '#/components/schemas/WorkTotals'
          readOnly: true
      required:
      - date_from
      - date_to
      - rows
      - totals
    ContractStatus:
      type: string
      enum:
      - open
      - closed
    ContractWork:
      type: object
      description: '`work` covers the period; the contract''s consumption covers all
        dates.'
      properties:
        contract:
          allOf:
          - $ref: '#/components/schemas/Contract'
          readOnly: true
        work:
          allOf:
          - $ref: '#/components/schemas/WorkTotals'
          readOnly: true
      required:
      - contract
      - work
    CountAndValue:
      type: object
      properties:
        count:
          type: integer
          readOnly: true
        value:
          type: string
          format: decimal
          readOnly: true
      required:
      - count
      - value
    CustomerRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        customer:
          type: string
          readOnly: true
          maxLength: 200
        contact:
          type: string
          readOnly: true
          maxLength: 200
        description:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/RequestStatus'
          readOnly: true
        close_reason:
          type: string
          readOnly: true
        order_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        order_number:
          type: integer
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - close_reason
      - contact
      - created_at
      - customer
      - description
      - id
      - order_id
      - order_number
      - status
    CustomerRequestCloseRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - reason
    CustomerRequestConvertRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        customer:
          type: string
          minLength: 1
          maxLength: 200
        contact:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        location_id:
          type: string
          format: uuid
          nullable: true
        contract_id:
          type: string
          format: uuid
          nullable: true
        technician_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
    CustomerRequestCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        customer:
          type: string
          minLength: 1
          maxLength: 200
        contact:
          type: string
          maxLength: 200
        description:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - customer
      - description
    CustomerRequestSummary:
      type: object
      properties:
        new_count:
          type: integer
          readOnly: true
      required:
      - new_count
    DateOrder:
      type: string
      enum:
      - day_first
      - month_first
    DeactivationPreview:
      type: object
      properties:
        future_shift_count:
          type: integer
          readOnly: true
        open_orders:
          type: array
          items:
            $ref: '#/components/schemas/OpenOrder'
          readOnly: true
        pending_entries:
          allOf:
          - $ref: '#/components/schemas/CountAndValue'
          readOnly: true
        unpaid_entries:
          allOf:
          - $ref: '#/components/schemas/CountAndValue'
          readOnly: true
        unpaid_payout_count:
          type: integer
          readOnly: true
      required:
      - future_shift_count
      - open_orders
      - pending_entries
      - unpaid_entries
      - unpaid_payout_count
    DeletionRequest:
      type: object
      description: Anonymization starts after `withdrawable_until`, and is done by
        `due_on`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/DeletionStatus'
          readOnly: true
        requested_at:
          type: string
          format: date-time
          readOnly: true
        withdrawable_until:
          type: string
          format: date-time
          readOnly: true
        due_on:
          type: string
          format: date
          readOnly: true
        completed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - completed_at
      - due_on
      - id
      - member_id
      - member_name
      - requested_at
      - status
      - withdrawable_until
    DeletionRequestCreateRequest:
      type: object
      description: '`close_company` confirms that each company whose only admin is
        the caller closes.'
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 200
        close_company:
          type: boolean
      required:
      - password
    DeletionStatus:
      type: string
      enum:
      - open
      - withdrawn
      - completed
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        device_name:
          type: string
          readOnly: true
          maxLength: 200
        created_at:
          type: string
          format: date-time
          readOnly: true
        last_used_at:
          type: string
          format: date-time
          readOnly: true
        is_current:
          type: boolean
          readOnly: true
      required:
      - created_at
      - device_name
      - id
      - is_current
      - last_used_at
    DevicePlatform:
      type: string
      enum:
      - android
      - ios
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - token
    DownloadGrant:
      type: object
      properties:
        grant:
          type: string
          readOnly: true
      required:
      - grant
    Entity:
      type: string
      enum:
      - announcement
      - contract
      - customer_request
      - deletion_request
      - finance_settings
      - invoice
      - location
      - member
      - member_rate
      - notification
      - order_comment
      - payout
      - pix_key
      - service_order
      - shift
      - stock_item
      - stock_movement
      - stock_request
      - tenant
      - time_entry
      - time_entry_import
      - transaction
    EntryAction:
      type: string
      enum:
      - created
      - updated
      - repriced
      - approved
      - rejected
      - resubmitted
      - reopened
    EntryFieldChange:
      type: object
      properties:
        field:
          allOf:
          - $ref: '#/components/schemas/EntryHistoryField'
          readOnly: true
        before:
          type: string
          readOnly: true
          nullable: true
        after:
          type: string
          readOnly: true
          nullable: true
      required:
      - after
      - before
      - field
    EntryHistoryField:
      type: string
      enum:
      - date
      - start
      - end
      - break_min
      - kind
      - quantity
      - value
      - contract_id
      - order_id
      - notes
      - checkin_lat
    EntryHistoryItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        action:
          allOf:
          - $ref: '#/components/schemas/EntryAction'
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        member_name:
          type: string
          readOnly: true
          nullable: true
        reject_reason:
          type: string
          readOnly: true
        changes:
          type: array
          items:
            $ref: '#/components/schemas/EntryFieldChange'
          readOnly: true
      required:
      - action
      - changes
      - created_at
      - id
      - member_name
      - reject_reason
    EntryKind:
      type: string
      enum:
      - hourly
      - daily
      - piecework
    EntrySource:
      type: string
      enum:
      - app
      - import
    EntryStatus:
      type: string
      enum:
      - pending
      - approved
      - rejected
    EntrySummary:
      type: object
      properties:
        pending:
          allOf:
          - $ref: '#/components/schemas/EntryTotals'
          readOnly: true
        approved:
          allOf:
          - $ref: '#/components/schemas/EntryTotals'
          readOnly: true
        rejected:
          allOf:
          - $ref: '#/components/schemas/EntryTotals'
          readOnly: true
        paid_value:
          type: string
          format: decimal
          readOnly: true
          description: The part of the approved value that was already paid.
      required:
      - approved
      - paid_value
      - pending
      - rejected
    EntryTotals:
      type: object
      properties:
        count:
          type: integer
          readOnly: true
        minutes:
          type: integer
          readOnly: true
        value:
          type: string
          format: decimal
          readOnly: true
      required:
      - count
      - minutes
      - value
    EntryVersionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          minimum: 1
      required:
      - id
      - version
    Error:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        message:
          type: string
          readOnly: true
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          readOnly: true
      required:
      - code
      - fields
      - message
    FinanceSettings:
      type: object
      properties:
        opening_balance:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        pix_key:
          type: string
          readOnly: true
          maxLength: 200
        pix_city:
          type: string
          readOnly: true
          maxLength: 200
      required:
      - opening_balance
      - pix_city
      - pix_key
    FlagCode:
      type: string
      enum:
      - far_checkin
      - future_date
      - short_daily
      - daily_with_other_entries
      - hourly_full_day
      - zero_value
      - over_budget
      - long_day
      - short_rest
      - missing_break
    FutureShiftsRequest:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
        order_id:
          type: string
          format: uuid
    Health:
      type: object
      properties:
        status:
          type: string
          readOnly: true
      required:
      - status
    HoursByPersonReport:
      type: object
      properties:
        date_from:
          type: string
          format: date
          readOnly: true
        date_to:
          type: string
          format: date
          readOnly: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/PersonWork'
          readOnly: true
        totals:
          allOf:
          - $ref: '#/components/schemas/WorkTotals'
          readOnly: true
      required:
      - date_from
      - date_to
      - rows
      - totals
    ImportEntry:
      type: object
      description: A field is null when its cell could not be read. Only valid rows
        are priced.
      properties:
        email:
          type: string
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        member_name:
          type: string
          readOnly: true
          nullable: true
        contract_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        contract_name:
          type: string
          readOnly: true
          nullable: true
        date:
          type: string
          format: date
          readOnly: true
          nullable: true
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
          nullable: true
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
          nullable: true
        ends_next_day:
          type: boolean
          readOnly: true
        break_min:
          type: integer
          readOnly: true
        notes:
          type: string
          readOnly: true
        minutes:
          type: integer
          readOnly: true
          nullable: true
        hours:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        kind:
          type: string
          enum:
          - hourly
          - daily
          - piecework
          - null
          readOnly: true
          nullable: true
        quantity:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        rate:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        value:
          type: string
          format: decimal
          readOnly: true
          nullable: true
      required:
      - break_min
      - contract_id
      - contract_name
      - date
      - email
      - end
      - ends_next_day
      - hours
      - kind
      - member_id
      - member_name
      - minutes
      - notes
      - quantity
      - rate
      - start
      - value
    ImportPreview:
      type: object
      properties:
        valid_count:
          type: integer
          readOnly: true
        error_count:
          type: integer
          readOnly: true
        duplicate_count:
          type: integer
          readOnly: true
        valid_minutes:
          type: integer
          readOnly: true
        valid_value:
          type: string
          format: decimal
          readOnly: true
        sheet:
          type: string
          readOnly: true
          nullable: true
        sheets:
          type: array
          items:
            type: string
          readOnly: true
        date_order:
          type: string
          enum:
          - day_first
          - month_first
          - null
          readOnly: true
          nullable: true
        is_date_order_certain:
          type: boolean
          readOnly: true
        skipped_row_numbers:
          type: array
          items:
            type: integer
          readOnly: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
          readOnly: true
      required:
      - date_order
      - duplicate_count
      - error_count
      - is_date_order_certain
      - rows
      - sheet
      - sheets
      - skipped_row_numbers
      - valid_count
      - valid_minutes
      - valid_value
    ImportRow:
      type: object
      properties:
        row_number:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ImportRowStatus'
          readOnly: true
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowError'
          readOnly: true
        entry:
          allOf:
          - $ref: '#/components/schemas/ImportEntry'
          readOnly: true
      required:
      - entry
      - errors
      - row_number
      - status
    ImportRowError:
      type: object
      properties:
        code:
          type: string
          readOnly: true
        field:
          type: string
          readOnly: true
          nullable: true
        message:
          type: string
          readOnly: true
      required:
      - code
      - field
      - message
    ImportRowStatus:
      type: string
      enum:
      - valid
      - error
      - duplicate
    ImportStatus:
      type: string
      enum:
      - queued
      - running
      - done
      - failed
    ImportUploadRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
        dry_run:
          type: boolean
          default: false
        sheet:
          type: string
          minLength: 1
          maxLength: 200
        date_order:
          $ref: '#/components/schemas/DateOrder'
      required:
      - file
    Intent:
      type: string
      enum:
      - pending_hours
      - worked_hours
      - earnings
      - rejected_entries
      - shifts
      - available_technicians
      - service_orders
      - customer_requests
      - contract_progress
      - cash_flow
      - invoices
      - stock_level
      - announcements
      - write
      - unsupported
    Invitation:
      type: object
      description: Only the holder of the mailed code reads this, so it may say whether
        the account exists.
      properties:
        name:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        has_account:
          type: boolean
          readOnly: true
        tenant:
          allOf:
          - $ref: '#/components/schemas/Tenant'
          readOnly: true
      required:
      - email
      - has_account
      - name
      - tenant
    InvitationAcceptRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 200
        password:
          type: string
          minLength: 1
          maxLength: 200
        device_name:
          type: string
          maxLength: 200
      required:
      - code
      - password
    Invoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: string
          readOnly: true
          maxLength: 20
        status:
          allOf:
          - $ref: '#/components/schemas/InvoiceStatus'
          readOnly: true
        contract_id:
          type: string
          format: uuid
          readOnly: true
        customer:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        issued_on:
          type: string
          format: date
          readOnly: true
        due_on:
          type: string
          format: date
          readOnly: true
        paid_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        amount_received:
          type: string
          format: decimal
          readOnly: true
          nullable: true
        work_from:
          type: string
          format: date
          readOnly: true
          nullable: true
        work_to:
          type: string
          format: date
          readOnly: true
          nullable: true
        entry_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
      required:
      - amount
      - amount_received
      - contract_id
      - customer
      - description
      - due_on
      - entry_count
      - id
      - issued_on
      - number
      - paid_on
      - status
      - work_from
      - work_to
    InvoiceCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        issued_on:
          type: string
          format: date
        due_on:
          type: string
          format: date
        description:
          type: string
          maxLength: 5000
        contract_id:
          type: string
          format: uuid
      required:
      - amount
      - contract_id
      - due_on
      - issued_on
    InvoiceFromWorkRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          description: Defaults to the work's value plus the markup.
        issued_on:
          type: string
          format: date
        due_on:
          type: string
          format: date
        description:
          type: string
          maxLength: 5000
        contract_id:
          type: string
          format: uuid
        date_from:
          type: string
          format: date
        date_to:
          type: string
          format: date
        expected_value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          description: The work's value that the caller saw. The request fails if
            it has changed.
      required:
      - contract_id
      - date_from
      - date_to
      - due_on
      - issued_on
    InvoicePaymentRequest:
      type: object
      properties:
        paid_on:
          type: string
          format: date
          description: Defaults to today.
        amount_received:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          description: Defaults to the invoice's amount.
    InvoicePix:
      type: object
      properties:
        payload:
          type: string
          readOnly: true
          nullable: true
          description: Null unless the invoice awaits payment and the company has
            a Pix key.
      required:
      - payload
    InvoiceStatus:
      type: string
      enum:
      - draft
      - issued
      - overdue
      - paid
      - cancelled
    InvoiceTotals:
      type: object
      properties:
        receivable_amount:
          type: string
          format: decimal
          readOnly: true
          description: Includes `overdue_amount`.
        receivable_count:
          type: integer
          readOnly: true
        overdue_amount:
          type: string
          format: decimal
          readOnly: true
        overdue_count:
          type: integer
          readOnly: true
      required:
      - overdue_amount
      - overdue_count
      - receivable_amount
      - receivable_count
    ItemMovements:
      type: object
      description: '`adjust_qty` is signed. `on_hand` is the current quantity, whatever
        the period.'
      properties:
        item_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        unit:
          type: string
          readOnly: true
        on_hand:
          type: string
          format: decimal
          readOnly: true
        movement_count:
          type: integer
          readOnly: true
        in_qty:
          type: string
          format: decimal
          readOnly: true
        out_qty:
          type: string
          format: decimal
          readOnly: true
        adjust_qty:
          type: string
          format: decimal
          readOnly: true
      required:
      - adjust_qty
      - in_qty
      - item_id
      - movement_count
      - name
      - on_hand
      - out_qty
      - unit
    Language:
      type: string
      enum:
      - pt-BR
      - en
    ListFilters:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        contract_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        order_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        status:
          type: string
          enum:
          - pending
          - approved
          - rejected
          - null
          readOnly: true
          nullable: true
        date_from:
          type: string
          format: date
          readOnly: true
          nullable: true
        date_to:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - contract_id
      - date_from
      - date_to
      - member_id
      - order_id
      - status
    LiveEvent:
      type: object
      description: The `data` of one server-sent event.
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/Entity'
          readOnly: true
        ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
      required:
      - ids
      - type
    Location:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 200
        address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        archived:
          type: boolean
          readOnly: true
      required:
      - address
      - archived
      - id
      - lat
      - lng
      - name
    LocationCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        address:
          type: string
          minLength: 1
          maxLength: 5000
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
      - address
      - name
    LogoRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Me:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 200
        email:
          readOnly: true
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/MemberKind'
          readOnly: true
        tenant:
          allOf:
          - $ref: '#/components/schemas/Tenant'
          readOnly: true
        rates:
          type: array
          items:
            $ref: '#/components/schemas/MemberRate'
          readOnly: true
      required:
      - email
      - kind
      - member_id
      - name
      - rates
      - role
      - tenant
    Member:
      type: object
      description: Staff get null for all but a colleague's name, role and `active`.
        Rates are today's.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 200
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          readOnly: true
        active:
          type: boolean
          readOnly: true
        email:
          type: string
          readOnly: true
          nullable: true
        kind:
          type: string
          enum:
          - employee
          - external
          - null
          readOnly: true
          nullable: true
        paid_through_payroll:
          type: boolean
          readOnly: true
          nullable: true
        invitation_status:
          type: string
          enum:
          - sending
          - sent
          - expired
          - revoked
          - accepted
          - null
          nullable: true
          readOnly: true
        hourly_rate:
          type: string
          nullable: true
          readOnly: true
        daily_rate:
          type: string
          nullable: true
          readOnly: true
      required:
      - active
      - daily_rate
      - email
      - hourly_rate
      - id
      - invitation_status
      - kind
      - name
      - paid_through_payroll
      - role
    MemberCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        daily_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          $ref: '#/components/schemas/Role'
        kind:
          $ref: '#/components/schemas/MemberKind'
        paid_through_payroll:
          type: boolean
      required:
      - email
      - name
      - role
    MemberHistory:
      type: object
      properties:
        months:
          type: array
          items:
            $ref: '#/components/schemas/MemberMonth'
          readOnly: true
      required:
      - months
    MemberKind:
      type: string
      enum:
      - employee
      - external
    MemberMonth:
      type: object
      properties:
        month:
          type: string
          format: date
          readOnly: true
          description: The month's first day.
        approved_minutes:
          type: integer
          readOnly: true
        approved_value:
          type: string
          format: decimal
          readOnly: true
        pending_minutes:
          type: integer
          readOnly: true
        pending_value:
          type: string
          format: decimal
          readOnly: true
      required:
      - approved_minutes
      - approved_value
      - month
      - pending_minutes
      - pending_value
    MemberRate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        effective_from:
          type: string
          format: date
          readOnly: true
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
        daily_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
      required:
      - daily_rate
      - effective_from
      - hourly_rate
      - id
    MovementCounts:
      type: object
      properties:
        date_from:
          type: string
          format: date
          readOnly: true
        date_to:
          type: string
          format: date
          readOnly: true
        in_count:
          type: integer
          readOnly: true
        out_count:
          type: integer
          readOnly: true
        adjust_count:
          type: integer
          readOnly: true
      required:
      - adjust_count
      - date_from
      - date_to
      - in_count
      - out_count
    MovementType:
      type: string
      enum:
      - in
      - out
      - adjust
    Notification:
      type: object
      description: '`title` and `body` are in the request''s language. A null `ref_id`
        refers to a list.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/NotificationKind'
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        ref_type:
          allOf:
          - $ref: '#/components/schemas/Entity'
          readOnly: true
        ref_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        read:
          type: boolean
          readOnly: true
        muted:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - created_at
      - id
      - kind
      - muted
      - read
      - ref_id
      - ref_type
      - title
    NotificationKind:
      type: string
      enum:
      - event
      - approval_pending
      - order_update
      - announcement
    NotificationSettings:
      type: object
      description: Whether each kind counts in the badge and shows a push.
      properties:
        event:
          type: boolean
          readOnly: true
        approval_pending:
          type: boolean
          readOnly: true
        order_update:
          type: boolean
          readOnly: true
        announcement:
          type: boolean
          readOnly: true
      required:
      - announcement
      - approval_pending
      - event
      - order_update
    NotificationSummary:
      type: object
      properties:
        unread_count:
          type: integer
          readOnly: true
          description: Leaves out muted kinds, and stops at 100.
      required:
      - unread_count
    Occurrence:
      type: object
      properties:
        date:
          type: string
          format: date
          readOnly: true
        conflict:
          allOf:
          - $ref: '#/components/schemas/Shift'
          readOnly: true
          nullable: true
      required:
      - conflict
      - date
    OccurrenceList:
      type: object
      properties:
        occurrences:
          type: array
          items:
            $ref: '#/components/schemas/Occurrence'
          readOnly: true
      required:
      - occurrences
    OpenOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        customer:
          type: string
          readOnly: true
      required:
      - customer
      - id
      - number
    OrderActivity:
      type: object
      description: For a provider, `logged_minutes` and `future_shift_count` cover
        only their own records.
      properties:
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/OrderStatusChange'
          readOnly: true
        comments:
          type: array
          items:
            $ref: '#/components/schemas/OrderComment'
          readOnly: true
        materials:
          type: array
          items:
            $ref: '#/components/schemas/OrderMaterial'
          readOnly: true
        logged_minutes:
          type: integer
          readOnly: true
        future_shift_count:
          type: integer
          readOnly: true
      required:
      - comments
      - future_shift_count
      - logged_minutes
      - materials
      - timeline
    OrderCancelRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        remove_future_shifts:
          type: boolean
          default: false
    OrderComment:
      type: object
      description: '`text` is blank after the author removed the comment.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        client_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        order_id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        text:
          type: string
          readOnly: true
        edited_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - client_id
      - created_at
      - edited_at
      - id
      - member_id
      - member_name
      - order_id
      - text
    OrderCommentCreateRequest:
      type: object
      description: '`occurred_at` is when the member acted, for a request that waited
        in the offline queue.'
      properties:
        client_id:
          type: string
          format: uuid
        occurred_at:
          type: string
          format: date-time
        text:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - text
    OrderCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        customer:
          type: string
          minLength: 1
          maxLength: 200
        contact:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        location_id:
          type: string
          format: uuid
          nullable: true
        contract_id:
          type: string
          format: uuid
          nullable: true
        technician_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
      required:
      - customer
    OrderLocation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 200
        address:
          type: string
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        lng:
          type: number
          format: double
          readOnly: true
          nullable: true
      required:
      - address
      - id
      - lat
      - lng
      - name
    OrderMaterial:
      type: object
      properties:
        item_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        unit:
          type: string
          readOnly: true
        qty:
          type: string
          format: decimal
          readOnly: true
      required:
      - item_id
      - name
      - qty
      - unit
    OrderStatus:
      type: string
      enum:
      - new
      - scheduled
      - in_progress
      - done
      - cancelled
    OrderStatusChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        client_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        order_id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        previous_status:
          allOf:
          - $ref: '#/components/schemas/OrderStatus'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/OrderStatus'
          readOnly: true
      required:
      - client_id
      - created_at
      - id
      - member_id
      - member_name
      - order_id
      - previous_status
      - status
    OrderStatusCreateRequest:
      type: object
      description: '`occurred_at` is when the member acted, for a request that waited
        in the offline queue.'
      properties:
        client_id:
          type: string
          format: uuid
        occurred_at:
          type: string
          format: date-time
    OrderSummary:
      type: object
      properties:
        open_count:
          type: integer
          readOnly: true
        new_count:
          type: integer
          readOnly: true
        scheduled_count:
          type: integer
          readOnly: true
        in_progress_count:
          type: integer
          readOnly: true
        unassigned_count:
          type: integer
          readOnly: true
      required:
      - in_progress_count
      - new_count
      - open_count
      - scheduled_count
      - unassigned_count
    OrderTechnician:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
      required:
      - id
      - name
    Outcome:
      type: string
      enum:
      - answered
      - forbidden
      - write_refused
      - unsupported
    OwedSummary:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          readOnly: true
        members:
          type: array
          items:
            $ref: '#/components/schemas/OwedWork'
          readOnly: true
        unpaid_payout_amount:
          type: string
          format: decimal
          readOnly: true
        unpaid_payout_count:
          type: integer
          readOnly: true
      required:
      - amount
      - members
      - unpaid_payout_amount
      - unpaid_payout_count
    OwedWork:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        amount:
          type: string
          format: decimal
          readOnly: true
        minutes:
          type: integer
          readOnly: true
        entry_count:
          type: integer
          readOnly: true
        first_date:
          type: string
          format: date
          readOnly: true
          nullable: true
        last_date:
          type: string
          format: date
          readOnly: true
          nullable: true
        pending_count:
          type: integer
          readOnly: true
      required:
      - amount
      - entry_count
      - first_date
      - last_date
      - member_id
      - member_name
      - minutes
      - pending_count
    OwnDeletionState:
      type: object
      properties:
        request:
          allOf:
          - $ref: '#/components/schemas/DeletionRequest'
          readOnly: true
          nullable: true
        only_admin_of:
          type: array
          items:
            type: string
          readOnly: true
        company_count:
          type: integer
          readOnly: true
      required:
      - company_count
      - only_admin_of
      - request
    PaginatedAnnouncementList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Announcement'
        next_cursor:
          type: string
          nullable: true
    PaginatedAnnouncementReceiptList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AnnouncementReceipt'
        next_cursor:
          type: string
          nullable: true
    PaginatedAssistantMessageList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AssistantMessage'
        next_cursor:
          type: string
          nullable: true
    PaginatedAuditLogList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditLog'
        next_cursor:
          type: string
          nullable: true
    PaginatedContractList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contract'
        next_cursor:
          type: string
          nullable: true
    PaginatedCustomerRequestList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CustomerRequest'
        next_cursor:
          type: string
          nullable: true
    PaginatedDeletionRequestList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeletionRequest'
        next_cursor:
          type: string
          nullable: true
    PaginatedDeviceList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Device'
        next_cursor:
          type: string
          nullable: true
    PaginatedEntryHistoryItemList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/EntryHistoryItem'
        next_cursor:
          type: string
          nullable: true
    PaginatedInvoiceList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        next_cursor:
          type: string
          nullable: true
    PaginatedLocationList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Location'
        next_cursor:
          type: string
          nullable: true
    PaginatedMemberList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next_cursor:
          type: string
          nullable: true
    PaginatedMemberRateList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MemberRate'
        next_cursor:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next_cursor:
          type: string
          nullable: true
    PaginatedPayoutList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payout'
        next_cursor:
          type: string
          nullable: true
    PaginatedServiceOrderList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ServiceOrder'
        next_cursor:
          type: string
          nullable: true
    PaginatedShiftList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
        next_cursor:
          type: string
          nullable: true
    PaginatedStatementEntryList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StatementEntry'
        next_cursor:
          type: string
          nullable: true
    PaginatedStockItemList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockItem'
        next_cursor:
          type: string
          nullable: true
    PaginatedStockMovementList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockMovement'
        next_cursor:
          type: string
          nullable: true
    PaginatedStockRequestList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StockRequest'
        next_cursor:
          type: string
          nullable: true
    PaginatedTenantList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tenant'
        next_cursor:
          type: string
          nullable: true
    PaginatedTimeEntryImportList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntryImport'
        next_cursor:
          type: string
          nullable: true
    PaginatedTimeEntryListItemList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntryListItem'
        next_cursor:
          type: string
          nullable: true
    PaginatedTransactionList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
        next_cursor:
          type: string
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 200
        new_password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - current_password
      - new_password
    PasswordConfirmationRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - password
    PasswordResetConfirmRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 200
        password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedAnnouncementUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 5000
    PatchedContractUpdateRequest:
      type: object
      properties:
        customer:
          type: string
          minLength: 1
          maxLength: 200
        code:
          type: string
          maxLength: 200
        budget_hours:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        budget_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        piece_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        markup_percent:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,2})?$
          nullable: true
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
    PatchedCustomerRequestUpdateRequest:
      type: object
      properties:
        customer:
          type: string
          minLength: 1
          maxLength: 200
        contact:
          type: string
          maxLength: 200
        description:
          type: string
          minLength: 1
          maxLength: 5000
    PatchedFinanceSettingsUpdateRequest:
      type: object
      properties:
        opening_balance:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        pix_key:
          type: string
          maxLength: 200
        pix_city:
          type: string
          maxLength: 200
    PatchedInvoiceUpdateRequest:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        issued_on:
          type: string
          format: date
        due_on:
          type: string
          format: date
        description:
          type: string
          maxLength: 5000
    PatchedLocationUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        address:
          type: string
          minLength: 1
          maxLength: 5000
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
    PatchedMemberUpdateRequest:
      type: object
      properties:
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        daily_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        rates_effective_from:
          type: string
          format: date
          description: Defaults to today.
        corrects_first_rates:
          type: boolean
          description: Replaces the first rates, and ignores `rates_effective_from`.
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          $ref: '#/components/schemas/Role'
        kind:
          $ref: '#/components/schemas/MemberKind'
        paid_through_payroll:
          type: boolean
        active:
          type: boolean
    PatchedNotificationSettingsUpdateRequest:
      type: object
      properties:
        event:
          type: boolean
        approval_pending:
          type: boolean
        order_update:
          type: boolean
        announcement:
          type: boolean
    PatchedOrderCommentUpdateRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 5000
    PatchedOrderUpdateRequest:
      type: object
      description: '`move_future_shifts` takes the future shifts at the previous location
        to `location_id`.'
      properties:
        customer:
          type: string
          minLength: 1
          maxLength: 200
        contact:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        location_id:
          type: string
          format: uuid
          nullable: true
        contract_id:
          type: string
          format: uuid
          nullable: true
        technician_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
        move_future_shifts:
          type: boolean
    PatchedProfileUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          description: The language of the mail that the person receives.
    PatchedShiftUpdateRequest:
      type: object
      properties:
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        member_id:
          type: string
          format: uuid
        location_id:
          type: string
          format: uuid
        order_id:
          type: string
          format: uuid
          nullable: true
        scope:
          $ref: '#/components/schemas/ShiftScope'
    PatchedStockItemUpdateRequest:
      type: object
      properties:
        sku:
          type: string
          minLength: 1
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 200
        unit:
          type: string
          minLength: 1
          maxLength: 20
        min_level:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
    PatchedTenantUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        domain:
          nullable: true
          oneOf:
          - type: string
            pattern: ^[a-zA-Z0-9](?:[a-zA-Z0-9-]{0,61}[a-zA-Z0-9])?(?:\.(?!-)[a-zA-Z0-9-]{1,63}(?<!-))*\.(?!-)(?:[a-zA-Z0-9-]{2,63})(?<!-)\.?$
            maxLength: 253
          - type: string
            maxLength: 0
        primary_color:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
        time_zone:
          type: string
          minLength: 1
    PatchedTimeEntryUpdateRequest:
      type: object
      properties:
        date:
          type: string
          format: date
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        ends_next_day:
          type: boolean
        break_min:
          type: integer
          maximum: 1440
          minimum: 0
        kind:
          type: string
          enum:
          - hourly
          - daily
          - piecework
          - null
          nullable: true
          description: Null selects the kind automatically.
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        contract_id:
          type: string
          format: uuid
          nullable: true
        order_id:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 5000
        checkin_lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        checkin_lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
    PatchedTransactionUpdateRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/TransactionType'
        category:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        date:
          type: string
          format: date
        paid:
          type: boolean
        contract_id:
          type: string
          format: uuid
          nullable: true
    Payout:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        date_from:
          type: string
          format: date
          readOnly: true
        date_to:
          type: string
          format: date
          readOnly: true
        entry_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        minutes:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        work_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        adjustments:
          type: array
          items:
            $ref: '#/components/schemas/PayoutAdjustment'
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/PayoutStatus'
          readOnly: true
        paid_on:
          type: string
          format: date
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - adjustments
      - amount
      - created_at
      - date_from
      - date_to
      - entry_count
      - id
      - member_id
      - member_name
      - minutes
      - paid_on
      - status
      - work_amount
    PayoutAdjustRequest:
      type: object
      properties:
        adjustments:
          type: array
          items:
            $ref: '#/components/schemas/AdjustmentInputRequest'
          maxItems: 20
      required:
      - adjustments
    PayoutAdjustment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        description:
          type: string
          readOnly: true
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
      required:
      - amount
      - description
      - id
    PayoutBatch:
      type: object
      properties:
        payout_count:
          type: integer
          readOnly: true
        amount:
          type: string
          format: decimal
          readOnly: true
      required:
      - amount
      - payout_count
    PayoutBatchCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        date_from:
          type: string
          format: date
        date_to:
          type: string
          format: date
        expected_value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          description: The work's value that the caller saw. The request fails if
            it has changed.
      required:
      - date_from
      - date_to
    PayoutCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        date_from:
          type: string
          format: date
        date_to:
          type: string
          format: date
        expected_value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          description: The work's value that the caller saw. The request fails if
            it has changed.
        member_id:
          type: string
          format: uuid
        adjustments:
          type: array
          items:
            $ref: '#/components/schemas/AdjustmentInputRequest'
          maxItems: 20
      required:
      - date_from
      - date_to
      - member_id
    PayoutPayRequest:
      type: object
      properties:
        paid_on:
          type: string
          format: date
    PayoutStatus:
      type: string
      enum:
      - unpaid
      - paid
      - cancelled
    PersonWork:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        work:
          allOf:
          - $ref: '#/components/schemas/WorkTotals'
          readOnly: true
      required:
      - member_id
      - name
      - work
    PieceRatePreview:
      type: object
      properties:
        entry_count:
          type: integer
          readOnly: true
      required:
      - entry_count
    PixKey:
      type: object
      properties:
        key:
          type: string
          readOnly: true
          nullable: true
        changed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - changed_at
      - key
    PixKeyUpdateRequest:
      type: object
      description: An empty `key` removes the stored one.
      properties:
        key:
          type: string
          maxLength: 200
        password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - key
      - password
    PixPayment:
      type: object
      description: '`key_changed_at` is null unless the key changed since the member''s
        last paid payout.'
      properties:
        key:
          type: string
          readOnly: true
          nullable: true
        payload:
          type: string
          readOnly: true
          nullable: true
        key_changed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - key
      - key_changed_at
      - payload
    QuestionRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - text
    RatePreview:
      type: object
      properties:
        entry_count:
          type: integer
          readOnly: true
      required:
      - entry_count
    RecordLink:
      type: object
      properties:
        entity:
          allOf:
          - $ref: '#/components/schemas/Entity'
          readOnly: true
        id:
          type: string
          format: uuid
          readOnly: true
      required:
      - entity
      - id
    RejectedRow:
      type: object
      properties:
        row_number:
          type: integer
          readOnly: true
        email:
          type: string
          readOnly: true
        messages:
          type: array
          items:
            type: string
          readOnly: true
      required:
      - email
      - messages
      - row_number
    RejectionRequest:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/EntryVersionRequest'
          maxItems: 500
          minItems: 1
        reason:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - entries
      - reason
    ReportFormat:
      type: string
      enum:
      - json
      - csv
    RequestStatus:
      type: string
      enum:
      - new
      - converted
      - closed
    ReviewFailure:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          readOnly: true
        message:
          type: string
          readOnly: true
      required:
      - code
      - id
      - message
    ReviewFlag:
      type: object
      properties:
        code:
          allOf:
          - $ref: '#/components/schemas/FlagCode'
          readOnly: true
        distance_m:
          type: integer
          readOnly: true
          nullable: true
      required:
      - code
      - distance_m
    ReviewResult:
      type: object
      properties:
        updated_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        failures:
          type: array
          items:
            $ref: '#/components/schemas/ReviewFailure'
          readOnly: true
      required:
      - failures
      - updated_ids
    Role:
      type: string
      enum:
      - admin
      - staff
      - provider
    ServiceOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/OrderStatus'
          readOnly: true
        customer:
          type: string
          readOnly: true
          maxLength: 200
        contact:
          type: string
          readOnly: true
          maxLength: 200
        description:
          type: string
          readOnly: true
        location_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        location:
          allOf:
          - $ref: '#/components/schemas/OrderLocation'
          readOnly: true
          nullable: true
        contract_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        contract_name:
          type: string
          readOnly: true
          nullable: true
        technicians:
          type: array
          items:
            $ref: '#/components/schemas/OrderTechnician'
          readOnly: true
        created_by:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - contact
      - contract_id
      - contract_name
      - created_at
      - created_by
      - customer
      - description
      - id
      - location
      - location_id
      - number
      - status
      - technicians
      - updated_at
    Settlement:
      type: object
      properties:
        paid_through:
          type: string
          format: date
          readOnly: true
          nullable: true
        billed_through:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - billed_through
      - paid_through
    SettlementUpdateRequest:
      type: object
      properties:
        paid_through:
          type: string
          format: date
          nullable: true
        billed_through:
          type: string
          format: date
          nullable: true
      required:
      - billed_through
      - paid_through
    SetupProgress:
      type: object
      properties:
        has_branding:
          type: boolean
          readOnly: true
        has_people:
          type: boolean
          readOnly: true
        has_contract:
          type: boolean
          readOnly: true
        has_location:
          type: boolean
          readOnly: true
      required:
      - has_branding
      - has_contract
      - has_location
      - has_people
    Shift:
      type: object
      description: '`date`, `start`, `end` and `ends_next_day` restate the instants
        in the tenant''s zone.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        location_id:
          type: string
          format: uuid
          readOnly: true
        location:
          allOf:
          - $ref: '#/components/schemas/Location'
          readOnly: true
        order_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        order:
          allOf:
          - $ref: '#/components/schemas/ShiftOrder'
          readOnly: true
          nullable: true
        series_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        starts_at:
          type: string
          format: date-time
          readOnly: true
        ends_at:
          type: string
          format: date-time
          readOnly: true
        date:
          type: string
          format: date
          readOnly: true
        start:
          type: string
          readOnly: true
        end:
          type: string
          readOnly: true
        ends_next_day:
          type: boolean
          readOnly: true
      required:
      - date
      - end
      - ends_at
      - ends_next_day
      - id
      - location
      - location_id
      - member_id
      - member_name
      - order
      - order_id
      - series_id
      - start
      - starts_at
    ShiftConflict:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        location_name:
          type: string
          readOnly: true
        start:
          type: string
          readOnly: true
        end:
          type: string
          readOnly: true
      required:
      - end
      - location_name
      - member_id
      - member_name
      - start
    ShiftCreateRequest:
      type: object
      description: '`location_id` defaults to the order''s location.'
      properties:
        client_id:
          type: string
          format: uuid
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        member_id:
          type: string
          format: uuid
        location_id:
          type: string
          format: uuid
        order_id:
          type: string
          format: uuid
          nullable: true
        repeat_weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday.
          maxItems: 7
        repeat_until:
          type: string
          format: date
        skip_conflicts:
          type: boolean
      required:
      - ends_at
      - member_id
      - starts_at
    ShiftGrouping:
      type: string
      enum:
      - member
      - location
    ShiftOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        customer:
          type: string
          readOnly: true
          maxLength: 200
        summary:
          type: string
          readOnly: true
        contract_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        location_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - contract_id
      - customer
      - id
      - location_id
      - number
      - summary
    ShiftScope:
      type: string
      enum:
      - single
      - following
    ShiftTotal:
      type: object
      properties:
        date:
          type: string
          format: date
          readOnly: true
        group_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        shift_count:
          type: integer
          readOnly: true
        minutes:
          type: integer
          readOnly: true
      required:
      - date
      - group_id
      - minutes
      - shift_count
    ShiftTotalList:
      type: object
      properties:
        totals:
          type: array
          items:
            $ref: '#/components/schemas/ShiftTotal'
          readOnly: true
      required:
      - totals
    SignInRequest:
      type: object
      properties:
        tenant:
          type: string
          minLength: 1
          maxLength: 253
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 200
        device_name:
          type: string
          maxLength: 200
      required:
      - email
      - password
      - tenant
    StatementEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
          readOnly: true
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
        ends_next_day:
          type: boolean
          readOnly: true
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/EntryKind'
          readOnly: true
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        contract_name:
          type: string
          readOnly: true
          nullable: true
      required:
      - contract_name
      - date
      - end
      - ends_next_day
      - id
      - kind
      - minutes
      - quantity
      - start
      - value
    StockItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sku:
          type: string
          readOnly: true
          maxLength: 200
        name:
          type: string
          readOnly: true
          maxLength: 200
        unit:
          type: string
          readOnly: true
          maxLength: 20
        on_hand:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        min_level:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
        archived:
          type: boolean
          readOnly: true
        is_low:
          type: boolean
          readOnly: true
      required:
      - archived
      - id
      - is_low
      - min_level
      - name
      - on_hand
      - sku
      - unit
    StockItemCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        sku:
          type: string
          minLength: 1
          maxLength: 200
        name:
          type: string
          minLength: 1
          maxLength: 200
        unit:
          type: string
          minLength: 1
          maxLength: 20
        min_level:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      required:
      - name
      - sku
      - unit
    StockMovement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        item_id:
          type: string
          format: uuid
          readOnly: true
        item_name:
          type: string
          readOnly: true
        unit:
          type: string
          readOnly: true
        qty:
          type: string
          format: decimal
          readOnly: true
        order_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        order_number:
          type: integer
          readOnly: true
          nullable: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        notes:
          type: string
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/MovementType'
          readOnly: true
        difference:
          type: string
          format: decimal
          readOnly: true
        on_hand_after:
          type: string
          format: decimal
          readOnly: true
        at:
          type: string
          format: date-time
          readOnly: true
      required:
      - at
      - difference
      - id
      - item_id
      - item_name
      - member_id
      - member_name
      - notes
      - on_hand_after
      - order_id
      - order_number
      - qty
      - type
      - unit
    StockMovementCreateRequest:
      type: object
      description: For `adjust`, `qty` is the counted quantity, and may be 0.
      properties:
        client_id:
          type: string
          format: uuid
        item_id:
          type: string
          format: uuid
        order_id:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 5000
        type:
          $ref: '#/components/schemas/MovementType'
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      required:
      - item_id
      - qty
      - type
    StockMovementsReport:
      type: object
      properties:
        date_from:
          type: string
          format: date
          readOnly: true
        date_to:
          type: string
          format: date
          readOnly: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ItemMovements'
          readOnly: true
        series:
          type: array
          items:
            $ref: '#/components/schemas/MovementCounts'
          readOnly: true
        totals:
          allOf:
          - $ref: '#/components/schemas/MovementCounts'
          readOnly: true
      required:
      - date_from
      - date_to
      - rows
      - series
      - totals
    StockRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        item_id:
          type: string
          format: uuid
          readOnly: true
        item_name:
          type: string
          readOnly: true
        unit:
          type: string
          readOnly: true
        qty:
          type: string
          format: decimal
          readOnly: true
        order_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        order_number:
          type: integer
          readOnly: true
          nullable: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        notes:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/StockRequestStatus'
          readOnly: true
        on_hand:
          type: string
          format: decimal
          readOnly: true
        decline_reason:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - decline_reason
      - id
      - item_id
      - item_name
      - member_id
      - member_name
      - notes
      - on_hand
      - order_id
      - order_number
      - qty
      - status
      - unit
    StockRequestCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        item_id:
          type: string
          format: uuid
        order_id:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 5000
        qty:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
      required:
      - item_id
      - qty
    StockRequestDeclineRequest:
      type: object
      properties:
        reason:
          type: string
          maxLength: 5000
    StockRequestStatus:
      type: string
      enum:
      - pending
      - approved
      - declined
      - cancelled
    StockSummary:
      type: object
      properties:
        item_count:
          type: integer
          readOnly: true
        low_count:
          type: integer
          readOnly: true
        pending_request_count:
          type: integer
          readOnly: true
      required:
      - item_count
      - low_count
      - pending_request_count
    Suggestions:
      type: object
      properties:
        suggestions:
          type: array
          items:
            type: string
          readOnly: true
      required:
      - suggestions
    TemplateFormat:
      type: string
      enum:
      - csv
      - xlsx
    Tenant:
      type: object
      properties:
        name:
          type: string
          readOnly: true
          maxLength: 200
        code:
          type: string
          readOnly: true
          maxLength: 40
          pattern: ^[-a-zA-Z0-9_]+$
        domain:
          type: string
          readOnly: true
          nullable: true
          maxLength: 253
        logo_url:
          type: string
          nullable: true
          readOnly: true
        primary_color:
          type: string
          readOnly: true
          maxLength: 7
        time_zone:
          type: string
          readOnly: true
          maxLength: 64
      required:
      - code
      - domain
      - logo_url
      - name
      - primary_color
      - time_zone
    TimeEntriesReport:
      type: object
      description: '`rows` is one page; `series` and `totals` cover the whole period.'
      properties:
        date_from:
          type: string
          format: date
          readOnly: true
        date_to:
          type: string
          format: date
          readOnly: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntry'
          readOnly: true
        next_cursor:
          type: string
          readOnly: true
          nullable: true
        series:
          type: array
          items:
            $ref: '#/components/schemas/BucketWork'
          readOnly: true
        totals:
          allOf:
          - $ref: '#/components/schemas/WorkTotals'
          readOnly: true
      required:
      - date_from
      - date_to
      - next_cursor
      - rows
      - series
      - totals
    TimeEntry:
      type: object
      description: '`flags` is empty for providers, and for an entry that is not pending.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        client_id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        contract_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        contract_name:
          type: string
          readOnly: true
          nullable: true
        order_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        order_number:
          type: integer
          readOnly: true
          nullable: true
        date:
          type: string
          format: date
          readOnly: true
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
        ends_next_day:
          type: boolean
          readOnly: true
        break_min:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        hours:
          type: string
          format: decimal
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/EntryKind'
          readOnly: true
        kind_is_automatic:
          type: boolean
          readOnly: true
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        notes:
          type: string
          readOnly: true
        checkin_lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        checkin_lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/EntryStatus'
          readOnly: true
        reject_reason:
          type: string
          readOnly: true
        source:
          allOf:
          - $ref: '#/components/schemas/EntrySource'
          readOnly: true
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        is_settled:
          type: boolean
          readOnly: true
        flags:
          type: array
          items:
            $ref: '#/components/schemas/ReviewFlag'
          readOnly: true
      required:
      - break_min
      - checkin_lat
      - checkin_lng
      - client_id
      - contract_id
      - contract_name
      - date
      - end
      - ends_next_day
      - flags
      - hours
      - id
      - is_settled
      - kind
      - kind_is_automatic
      - member_id
      - member_name
      - minutes
      - notes
      - order_id
      - order_number
      - quantity
      - rate
      - reject_reason
      - source
      - start
      - status
      - value
      - version
    TimeEntryCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        member_id:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        ends_next_day:
          type: boolean
        break_min:
          type: integer
          maximum: 1440
          minimum: 0
        kind:
          type: string
          enum:
          - hourly
          - daily
          - piecework
          - null
          nullable: true
          description: Null selects the kind automatically.
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          nullable: true
        contract_id:
          type: string
          format: uuid
          nullable: true
        order_id:
          type: string
          format: uuid
          nullable: true
        notes:
          type: string
          maxLength: 5000
        checkin_lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        checkin_lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      required:
      - date
      - end
      - start
    TimeEntryImport:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        file_name:
          type: string
          readOnly: true
          maxLength: 255
        status:
          allOf:
          - $ref: '#/components/schemas/ImportStatus'
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by_name:
          type: string
          readOnly: true
        row_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        imported_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        error_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        duplicate_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        imported_minutes:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        imported_value:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          readOnly: true
        date_from:
          type: string
          format: date
          readOnly: true
          nullable: true
        date_to:
          type: string
          format: date
          readOnly: true
          nullable: true
        undone_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - created_at
      - created_by_name
      - date_from
      - date_to
      - duplicate_count
      - error_count
      - file_name
      - id
      - imported_count
      - imported_minutes
      - imported_value
      - row_count
      - status
      - undone_at
    TimeEntryImportDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        file_name:
          type: string
          readOnly: true
          maxLength: 255
        status:
          allOf:
          - $ref: '#/components/schemas/ImportStatus'
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        created_by_name:
          type: string
          readOnly: true
        row_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        imported_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        error_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        duplicate_count:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        imported_minutes:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        imported_value:
          type: string
          format: decimal
          pattern: ^-?\d{0,16}(?:\.\d{0,2})?$
          readOnly: true
        date_from:
          type: string
          format: date
          readOnly: true
          nullable: true
        date_to:
          type: string
          format: date
          readOnly: true
          nullable: true
        undone_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        can_undo:
          type: boolean
          readOnly: true
        rejected_rows:
          type: array
          items:
            $ref: '#/components/schemas/RejectedRow'
          readOnly: true
      required:
      - can_undo
      - created_at
      - created_by_name
      - date_from
      - date_to
      - duplicate_count
      - error_count
      - file_name
      - id
      - imported_count
      - imported_minutes
      - imported_value
      - rejected_rows
      - row_count
      - status
      - undone_at
    TimeEntryListItem:
      type: object
      description: '`day_minutes` totals the entry''s date under the list''s filters,
        across all pages.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        client_id:
          type: string
          format: uuid
          readOnly: true
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        contract_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        contract_name:
          type: string
          readOnly: true
          nullable: true
        order_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        order_number:
          type: integer
          readOnly: true
          nullable: true
        date:
          type: string
          format: date
          readOnly: true
        start:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
        end:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          readOnly: true
        ends_next_day:
          type: boolean
          readOnly: true
        break_min:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        minutes:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        hours:
          type: string
          format: decimal
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/EntryKind'
          readOnly: true
        kind_is_automatic:
          type: boolean
          readOnly: true
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
          readOnly: true
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        notes:
          type: string
          readOnly: true
        checkin_lat:
          type: number
          format: double
          readOnly: true
          nullable: true
        checkin_lng:
          type: number
          format: double
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/EntryStatus'
          readOnly: true
        reject_reason:
          type: string
          readOnly: true
        source:
          allOf:
          - $ref: '#/components/schemas/EntrySource'
          readOnly: true
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        is_settled:
          type: boolean
          readOnly: true
        flags:
          type: array
          items:
            $ref: '#/components/schemas/ReviewFlag'
          readOnly: true
        day_minutes:
          type: integer
          readOnly: true
      required:
      - break_min
      - checkin_lat
      - checkin_lng
      - client_id
      - contract_id
      - contract_name
      - date
      - day_minutes
      - end
      - ends_next_day
      - flags
      - hours
      - id
      - is_settled
      - kind
      - kind_is_automatic
      - member_id
      - member_name
      - minutes
      - notes
      - order_id
      - order_number
      - quantity
      - rate
      - reject_reason
      - source
      - start
      - status
      - value
      - version
    Token:
      type: object
      properties:
        token:
          type: string
          readOnly: true
      required:
      - token
    Transaction:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/TransactionType'
          readOnly: true
        category:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        date:
          type: string
          format: date
          readOnly: true
        paid:
          type: boolean
          readOnly: true
        contract_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        customer:
          type: string
          readOnly: true
          nullable: true
        invoice_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        invoice_number:
          type: string
          readOnly: true
          nullable: true
        payout_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        payee_name:
          type: string
          readOnly: true
          nullable: true
      required:
      - amount
      - category
      - contract_id
      - customer
      - date
      - description
      - id
      - invoice_id
      - invoice_number
      - paid
      - payee_name
      - payout_id
      - type
    TransactionCategories:
      type: object
      properties:
        categories:
          type: array
          items:
            $ref: '#/components/schemas/TransactionCategory'
          readOnly: true
      required:
      - categories
    TransactionCategory:
      type: object
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/TransactionType'
          readOnly: true
        name:
          type: string
          readOnly: true
      required:
      - name
      - type
    TransactionCreateRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/TransactionType'
        category:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 5000
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,2})?$
        date:
          type: string
          format: date
        paid:
          type: boolean
        contract_id:
          type: string
          format: uuid
          nullable: true
      required:
      - amount
      - category
      - date
      - type
    TransactionTotals:
      type: object
      properties:
        paid_in:
          type: string
          format: decimal
          readOnly: true
        paid_out:
          type: string
          format: decimal
          readOnly: true
        paid_net:
          type: string
          format: decimal
          readOnly: true
        unpaid_in:
          type: string
          format: decimal
          readOnly: true
        unpaid_out:
          type: string
          format: decimal
          readOnly: true
      required:
      - paid_in
      - paid_net
      - paid_out
      - unpaid_in
      - unpaid_out
    TransactionType:
      type: string
      enum:
      - in
      - out
    WeekSheet:
      type: object
      properties:
        dates:
          type: array
          items:
            type: string
            format: date
          readOnly: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/WeekSheetRow'
          readOnly: true
      required:
      - dates
      - rows
    WeekSheetCell:
      type: object
      properties:
        date:
          type: string
          format: date
          readOnly: true
        minutes:
          type: integer
          readOnly: true
        status:
          type: string
          enum:
          - pending
          - approved
          - rejected
          - null
          readOnly: true
          nullable: true
        is_missing:
          type: boolean
          readOnly: true
      required:
      - date
      - is_missing
      - minutes
      - status
    WeekSheetRow:
      type: object
      properties:
        member_id:
          type: string
          format: uuid
          readOnly: true
        member_name:
          type: string
          readOnly: true
        minutes:
          type: integer
          readOnly: true
        days:
          type: array
          items:
            $ref: '#/components/schemas/WeekSheetCell'
          readOnly: true
      required:
      - days
      - member_id
      - member_name
      - minutes
    WorkTotals:
      type: object
      properties:
        approved_count:
          type: integer
          readOnly: true
        approved_minutes:
          type: integer
          readOnly: true
        approved_hours:
          type: string
          format: decimal
          readOnly: true
        approved_value:
          type: string
          format: decimal
          readOnly: true
        pending_count:
          type: integer
          readOnly: true
        pending_minutes:
          type: integer
          readOnly: true
        pending_hours:
          type: string
          format: decimal
          readOnly: true
        pending_value:
          type: string
          format: decimal
          readOnly: true
      required:
      - approved_count
      - approved_hours
      - approved_minutes
      - approved_value
      - pending_count
      - pending_hours
      - pending_minutes
      - pending_value
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
