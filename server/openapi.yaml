openapi: 3.0.3
info:
  title: Prumo API
  version: 1.0.0
paths:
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
components:
  schemas:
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
          description: The larger share of the two budgets, rounded down. None without
            a budget.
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
      description: A request body or query string. `validated_data` holds a service's
        keyword arguments.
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
    ContractStatus:
      type: string
      enum:
      - open
      - closed
    Error:
      type: object
      description: A response body built from any object or mapping.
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
    Health:
      type: object
      description: A response body built from any object or mapping.
      properties:
        status:
          type: string
          readOnly: true
      required:
      - status
    Me:
      type: object
      description: A response body built from a model instance.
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
      description: A response body built from a model instance.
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
      required:
      - active
      - id
      - name
      - role
    MemberKind:
      type: string
      enum:
      - employee
      - external
    MemberRate:
      type: object
      description: A response body built from a model instance.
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
    PatchedContractUpdateRequest:
      type: object
      description: A request body or query string. `validated_data` holds a service's
        keyword arguments.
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
    Role:
      type: string
      enum:
      - admin
      - staff
      - provider
    SignInRequest:
      type: object
      description: A request body or query string. `validated_data` holds a service's
        keyword arguments.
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
    Tenant:
      type: object
      description: A response body built from a model instance.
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
    Token:
      type: object
      description: A response body built from any object or mapping.
      properties:
        token:
          type: string
          readOnly: true
      required:
      - token
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
