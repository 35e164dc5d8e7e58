openapi: 3.0.3
info:
  title: Freistunde API
  version: 1.0.0
  description: The substitution plan, cafeteria menu and accounts of one school.
servers:
  - url: /api
security:
  - bearerToken: []
paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Start a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '429':
          description: Too many failures for this username from this address.
          headers:
            Retry-After:
              description: Seconds until the next attempt is accepted.
              schema: { type: integer }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      summary: End the session and its streams.
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getUser
      summary: The signed-in user.
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateUser
      summary: Change the given fields of the signed-in user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /classes:
    get:
      operationId: listClasses
      summary: The school's classes in display order.
      responses:
        '200':
          description: The classes.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SchoolClass' } }
        default: { $ref: '#/components/responses/Error' }
  /config/parity:
    get:
      operationId: getWeekParity
      summary: The reference for A and B weeks.
      responses:
        '200':
          description: The week parity.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeekParity' }
        default: { $ref: '#/components/responses/Error' }
  /config/school:
    get:
      operationId: getSchool
      summary: The school's public settings.
      security: []
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/School' }
        default: { $ref: '#/components/responses/Error' }
  /substitutions:
    get:
      operationId: getPlan
      summary: A complete snapshot of the plan, removed entries included.
      parameters:
        - name: since
          in: query
          description: The first date to include. The default is today in the school's time zone.
          schema: { $ref: '#/components/schemas/SchoolDate' }
      responses:
        '200':
          description: The plan.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
            Plan-Imported-At: { $ref: '#/components/headers/PlanImportedAt' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        '304':
          description: The plan matches If-None-Match.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
            Plan-Imported-At: { $ref: '#/components/headers/PlanImportedAt' }
        default: { $ref: '#/components/responses/Error' }
  /menu:
    get:
      operationId: getMenu
      summary: The cafeteria menu from Monday of the current week on.
      responses:
        '200':
          description: The days in date order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/MenuDay' } }
        default: { $ref: '#/components/responses/Error' }
  /push/stream:
    get:
      operationId: openPushStream
      summary: Server-Sent Events for the user's topics.
      description: >-
        Each event's data is a PushMessage as JSON. A comment line is sent on connection and every
        25 seconds. The stream follows changes of the user's classes and teacher code, and is sent
        whatever notifyEnabled is, because it also updates the open screen.
      responses:
        '200':
          description: The event stream.
          content:
            text/event-stream:
              schema: { $ref: '#/components/schemas/PushMessage' }
        default: { $ref: '#/components/responses/Error' }
  /health:
    get:
      operationId: getHealth
      summary: Database state and the age of each import.
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: probeHealth
      summary: The status of GET /health without its body, for connectivity probes.
      security: []
      responses:
        '200': { description: The database answers. }
        default: { description: The request failed. }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  headers:
    ETag:
      description: Identifies the content of the snapshot.
      schema: { type: string }
    PlanImportedAt:
      description: Time of the last successful plan import. Absent before the first one.
      schema: { type: string, format: date-time }
  responses:
    Error:
      description: The request failed. 401 means no valid session; 503 means try again later.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    User:
      description: The user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
    SchoolDate: { type: string, format: date, example: '2027-01-12' }
    ClockTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
    Role: { type: string, enum: [student, teacher] }
    Credentials:
      type: object
      additionalProperties: false
      required: [username, password]
      properties:
        username: { type: string, minLength: 1, maxLength: 200, pattern: '^[^\x00]*$' }
        password: { type: string, minLength: 1, maxLength: 200 }
    Session:
      type: object
      required: [token, expiresAt, user]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      additionalProperties: false
      required:
        [id, username, role, classIds, teacherCode, notifyEnabled, quietHours, pushToken, createdAt]
      properties:
        id: { type: string }
        username: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        classIds: { type: array, items: { type: string } }
        teacherCode: { type: string, nullable: true }
        notifyEnabled: { type: boolean }
        quietHours: { type: boolean }
        pushToken: { type: string, nullable: true, description: Belongs to the session. }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      additionalProperties: false
      description: A student has at most one class. Every class must be in the school's list.
      properties:
        role: { $ref: '#/components/schemas/Role' }
        classIds:
          type: array
          maxItems: 5
          uniqueItems: true
          items: { type: string, minLength: 1, maxLength: 40 }
        teacherCode: { type: string, nullable: true, pattern: '^[A-ZÄÖÜ]{2,4}$' }
        notifyEnabled: { type: boolean }
        quietHours: { type: boolean }
        pushToken: { type: string, nullable: true, maxLength: 200, pattern: '^[^\x00]*$' }
    SchoolClass:
      type: object
      required: [id, label, sortOrder]
      properties:
        id: { type: string }
        label: { type: string }
        sortOrder: { type: integer }
    WeekParity:
      type: object
      required: [referenceMonday, referenceParity]
      properties:
        referenceMonday: { $ref: '#/components/schemas/SchoolDate' }
        referenceParity: { type: string, enum: [A, B] }
    School:
      type: object
      required: [name, periods, holidays, subjects, allergens, legalNoticeUrl, privacyPolicyUrl]
      properties:
        name: { type: string }
        periods: { type: array, items: { $ref: '#/components/schemas/Period' } }
        holidays: { type: array, items: { $ref: '#/components/schemas/Holiday' } }
        subjects: { type: array, items: { $ref: '#/components/schemas/Subject' } }
        allergens:
          type: object
          description: The name of each allergen code.
          additionalProperties: { type: string }
        legalNoticeUrl: { type: string, nullable: true }
        privacyPolicyUrl: { type: string, nullable: true }
    Period:
      type: object
      required: [period, startTime, endTime]
      properties:
        period: { type: integer }
        startTime: { $ref: '#/components/schemas/ClockTime' }
        endTime: { $ref: '#/components/schemas/ClockTime' }
    Holiday:
      type: object
      required: [name, startDate, endDate]
      properties:
        name: { type: string }
        startDate: { $ref: '#/components/schemas/SchoolDate' }
        endDate: { $ref: '#/components/schemas/SchoolDate' }
    Subject:
      type: object
      required: [id, name, short, aliases]
      properties:
        id: { type: string }
        name: { type: string }
        short: { type: string }
        aliases: { type: array, items: { type: string } }
    Plan:
      type: object
      required: [substitutions, announcements, publishedDates]
      properties:
        substitutions: { type: array, items: { $ref: '#/components/schemas/Substitution' } }
        announcements: { type: array, items: { $ref: '#/components/schemas/Announcement' } }
        publishedDates:
          type: array
          description: The dates whose plan the school has released, with or without entries.
          items: { $ref: '#/components/schemas/SchoolDate' }
    Substitution:
      type: object
      additionalProperties: false
      required:
        - id
        - date
        - periodFrom
        - periodTo
        - isBreakSupervision
        - classIds
        - subject
        - originalSubject
        - originalTeacher
        - substituteTeacher
        - room
        - originalRoom
        - kind
        - note
        - hash
        - updatedAt
        - removed
      properties:
        id: { type: string }
        date: { $ref: '#/components/schemas/SchoolDate' }
        periodFrom: { type: integer }
        periodTo: { type: integer }
        isBreakSupervision:
          type: boolean
          description: The entry is about the break before periodFrom and covers no lesson.
        classIds: { type: array, items: { type: string } }
        subject: { type: string, description: Empty when the plan names none. }
        originalSubject: { type: string, nullable: true }
        originalTeacher:
          { type: string, nullable: true, description: One teacher or a comma-separated list. }
        substituteTeacher:
          { type: string, nullable: true, description: One teacher or a comma-separated list. }
        room: { type: string, nullable: true }
        originalRoom: { type: string, nullable: true }
        kind: { type: string, enum: [substitute, cancelled, roomChange, shifted, exam, other] }
        note: { type: string, nullable: true }
        hash:
          type: string
          description: Computed from date, periods, subject, teachers, room, kind and note.
        updatedAt: { type: string, format: date-time }
        removed: { type: boolean }
    Announcement:
      type: object
      required: [date, text]
      properties:
        date: { $ref: '#/components/schemas/SchoolDate' }
        text: { type: string }
    MenuDay:
      type: object
      required: [date, closed, dishes, updatedAt]
      properties:
        date: { $ref: '#/components/schemas/SchoolDate' }
        closed: { type: boolean }
        dishes: { type: array, items: { $ref: '#/components/schemas/Dish' } }
        updatedAt: { type: string, format: date-time }
    Dish:
      type: object
      required: [name, category, priceCents, allergens]
      properties:
        name: { type: string }
        category: { type: string, enum: [main, vegetarian, dessert, other] }
        priceCents: { type: integer, nullable: true }
        allergens: { type: array, items: { type: string } }
    PushMessage:
      type: object
      required: [topic, text, newCount, withdrawnCount, dates]
      properties:
        topic: { type: string, example: 'class:8b' }
        text: { type: string, example: 2 new substitutions for 8b (Tue) }
        newCount: { type: integer }
        withdrawnCount: { type: integer }
        dates: { type: array, items: { $ref: '#/components/schemas/SchoolDate' } }
    Health:
      type: object
      required: [database, imports]
      properties:
        database: { type: string, enum: [ok] }
        imports:
          type: object
          required: [plan, menu]
          properties:
            plan: { $ref: '#/components/schemas/ImportHealth' }
            menu: { $ref: '#/components/schemas/ImportHealth' }
    ImportHealth:
      type: object
      required: [ageSeconds, isFailing]
      properties:
        ageSeconds:
          { type: integer, nullable: true, description: Seconds since the last successful import. }
        isFailing: { type: boolean, description: The most recent attempt failed. }
