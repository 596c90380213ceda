openapi: 3.0.3
info:
  title: Crownline API
  version: 1.0.0
  description: |
    Times are integer milliseconds since the Unix epoch. Every error has the `Error` shape.

    Operations need the session token as a Bearer header unless they declare `security: []`. Any
    authenticated response may carry a renewed token in the `X-Session-Token` header, which the
    client stores in place of its own. A token expires after 90 days without use.

    A request body is limited to 16 KiB unless the operation sets `x-max-body-bytes`. Each tag is
    one Go package of the server.
security:
  - sessionToken: []
paths:
  /auth/code:
    post:
      tags: [auth]
      operationId: requestCode
      summary: Email a six-digit sign-in code, valid for 10 minutes
      description: A new code replaces the earlier one for that address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      tags: [auth]
      operationId: verifyCode
      summary: Exchange a sign-in code for a session token
      description: |
        Creates the account on first use. A wrong, used or expired code, or a sixth attempt, is 401
        `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      tags: [auth]
      operationId: signOut
      summary: End this session, with its renewed tokens and its tile tokens
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      tags: [account]
      operationId: getMe
      summary: Get the signed-in account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      tags: [account]
      operationId: updateMe
      summary: Set the name or role, or accept the disclaimer
      description: The trial starts when the account first takes the pilot role.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [account]
      operationId: deleteMe
      summary: Delete the account with all its records, files and sessions
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /me/trial:
    post:
      tags: [account]
      operationId: startTrial
      summary: Start the account's one 7-day trial
      description: Changes nothing during the trial or with pro. After the trial it is 409 `trial_used`.
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }

  /files:
    post:
      tags: [files]
      operationId: uploadFile
      summary: Store an immutable file of at most 8 MiB
      description: |
        Repeating an upload succeeds. Different content under a stored id is 409 `file_conflict`.
        A file is removed 30 days after the last live record stopped listing it in `fileIds`.
      x-max-body-bytes: 8404992
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, file]
              properties:
                id: { $ref: '#/components/schemas/Identifier' }
                file: { type: string, format: binary }
      responses:
        '200':
          description: The file is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
        default: { $ref: '#/components/responses/Failure' }
  /files/{id}:
    get:
      tags: [files]
      operationId: downloadFile
      summary: Get a file's content
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      responses:
        '200':
          description: The bytes that were uploaded.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /tile-layers:
    get:
      tags: [tiles]
      operationId: listTileLayers
      summary: List the map layers that the operator has configured
      responses:
        '200':
          description: The layers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TileLayerList' }
        default: { $ref: '#/components/responses/Failure' }
  /tiles/{layer}/{z}/{x}/{y}:
    get:
      tags: [tiles]
      operationId: getTile
      summary: Get a Web Mercator raster tile, to be shown at 256 points
      description: Map views cannot send headers, so the URL carries a token that is valid for tiles only.
      security:
        - tileToken: []
      parameters:
        - { name: layer, in: path, required: true, schema: { $ref: '#/components/schemas/TileLayerId' } }
        - { name: z, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 22 } }
        - { name: x, in: path, required: true, schema: { type: integer, minimum: 0 } }
        - { name: y, in: path, required: true, schema: { type: integer, minimum: 0 } }
      responses:
        '200':
          description: A PNG, JPEG or WebP image.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /terrain/{x}/{y}:
    get:
      tags: [tiles]
      operationId: getTerrainTile
      summary: Get the ground elevations of one Web Mercator tile at zoom 12
      parameters:
        - { name: x, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 4095 } }
        - { name: y, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 4095 } }
      responses:
        '200':
          description: |
            256 × 256 little-endian Int16 values (131,072 bytes) in metres MSL, row by row from the
            north-west, each for its pixel's centre. Sea is 0; land below sea level is negative.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /weather:
    get:
      tags: [weather]
      operationId: getWeather
      summary: Get the hourly forecasts of the models that cover a position
      description: |
        Models are tried finest first, after `model`, until `limit` have answered. Models not tried
        are in no list. When none answers, the response is 503 `provider_unavailable`.
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
        - { name: model, in: query, description: The model to try first., schema: { $ref: '#/components/schemas/WeatherModel' } }
        - { name: limit, in: query, description: By default all models., schema: { type: integer, minimum: 1 } }
      responses:
        '200':
          description: The forecasts, gzip-encoded when the request accepts it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeatherForecastSet' }
        default: { $ref: '#/components/responses/Failure' }
  /metar/nearest:
    get:
      tags: [weather]
      operationId: getAirportWeather
      summary: Get the nearest airport reports and the nearest TAF, within 100 km
      parameters:
        - $ref: '#/components/parameters/Latitude'
        - $ref: '#/components/parameters/Longitude'
      responses:
        '200':
          description: The reports. An area without airports has an empty list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AirportWeather' }
        default: { $ref: '#/components/responses/Failure' }

  /airspaces:
    get:
      tags: [airspace]
      operationId: listAirspaces
      summary: List the airspaces whose bounds meet a box of at most 2° by 2°
      description: |
        Boundaries are whole, not clipped, so neighbouring boxes repeat an airspace under one id.
        The nearest FIS sector with a frequency, within 3°, is always included. A larger box is 422
        `invalid_value`. Before the first import the answer is 503 `provider_unavailable`.
      parameters:
        - $ref: '#/components/parameters/BoundingBox'
      responses:
        '200':
          description: The airspaces, gzip-encoded when the request accepts it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AirspaceList' }
        default: { $ref: '#/components/responses/Failure' }
  /obstacles:
    get:
      tags: [obstacle]
      operationId: listObstacles
      summary: List the obstacles whose bounds meet a box of at most 1° by 1°
      description: |
        The server stores cells of 0.5°, so a box on that grid is the cheapest. Lines are whole, not
        clipped, so neighbouring boxes repeat a line under one id. A cell that is not stored yet
        can take 20 s, and is then 503 `provider_unavailable` while its download continues; ask
        again later. A larger box is 422 `invalid_value`.
      parameters:
        - $ref: '#/components/parameters/BoundingBox'
      responses:
        '200':
          description: The obstacles of the whole box, gzip-encoded when the request accepts it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ObstacleList' }
        default: { $ref: '#/components/responses/Failure' }
  /traffic:
    get:
      tags: [traffic]
      operationId: listTraffic
      summary: List the aircraft in a box of at most 1° of latitude by 2° of longitude
      description: |
        The server polls its provider at most once per area and `pollIntervalMs`. A larger box is
        422 `invalid_value`. A failing provider is 503 `provider_unavailable`, never an empty list.
      parameters:
        - $ref: '#/components/parameters/BoundingBox'
      responses:
        '200':
          description: The aircraft with a position at most 60 s old, gzip-encoded when accepted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrafficList' }
        default: { $ref: '#/components/responses/Failure' }

  /teams:
    post:
      tags: [team]
      operationId: createTeam
      summary: Create a team with the caller as its pilot
      description: |
        Needs trial or pro, or it is 403 `subscription_required`. A pilot who already leads a team gets
        that team. A crew member of another team gets 409 `conflict`, and leaves it first.
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Failure' }
  /teams/current:
    get:
      tags: [team]
      operationId: getCurrentTeam
      summary: Get the one team that the caller is a member of
      responses:
        '200':
          description: The team, if any.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CurrentTeam' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      tags: [team]
      operationId: leaveCurrentTeam
      summary: End the team as its pilot, or leave it as crew
      description: The same as the `leave` message. It also succeeds without a team.
      responses:
        '204': { description: The caller is in no team. }
        default: { $ref: '#/components/responses/Failure' }
  /team:
    get:
      tags: [team]
      operationId: openTeamSocket
      summary: Open the team WebSocket
      description: |
        The client sends `TeamClientMessage` and the server `TeamServerMessage`, as JSON text frames.
        The first message is `join`, within 30 s. The token is checked on the handshake only.

        **Ages.** No two clocks are compared. `ageMs` is how old something was when its message was
        sent, and the receiver adds the time since the message arrived.

        **Audio.** `ptt_chunk` is the only binary frame, and is the same in both directions:

        | Bytes | Content |
        |---|---|
        | 0 | 1, the frame type |
        | 1 to 4 | `talkId` of the `ptt_start`, unsigned big-endian |
        | 5 to 6 | Sequence number from 0, unsigned big-endian |
        | 7 onward | 1,600 G.711 mu-law samples: 100 ms of 16 kHz mono. The last frame may be shorter. |

        The sender may stream right after `ptt_start`; the frames of a refused talk are discarded. The
        server drops a repeated frame, and one over 2 s later than its sequence number implies. A
        listener applies the same rule, because its own connection can stall too.

        **Limits.** A frame over 4 KiB closes the socket with 1009. A client may send 30 frames a
        second, in bursts of 100; further ones are dropped, with one `rate_limited` error.

        **Closing.** 1000 follows `ended`. 4401 means that the session was signed out or the account
        deleted. After any other close, reconnect with backoff and send `join` without a code.
      responses:
        '101': { description: The socket is open. }
        default: { $ref: '#/components/responses/Failure' }

  /legal/disclaimer:
    get:
      tags: [legal]
      operationId: getDisclaimer
      summary: Get the safety disclaimer page
      security: []
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
  /legal/terms:
    get:
      tags: [legal]
      operationId: getTerms
      summary: Get the terms of use and privacy page
      security: []
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

  /healthz:
    get:
      tags: [health]
      operationId: getHealth
      summary: Check that the process is running
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      tags: [health]
      operationId: getReadiness
      summary: Check that PostgreSQL and Redis answer
      security: []
      responses:
        '204': { description: Both answer. }
        default: { $ref: '#/components/responses/Failure' }
  /metrics:
    get:
      tags: [health]
      operationId: getMetrics
      summary: Get Prometheus metrics
      security:
        - metricsToken: []
      responses:
        '200':
          description: The Prometheus text format.
          content:
            text/plain:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

  /{recordType}:
    get:
      tags: [records]
      operationId: listRecords
      summary: List the records of one type that changed after a cursor, tombstones included
      parameters:
        - { name: recordType, in: path, required: true, schema: { $ref: '#/components/schemas/RecordType' } }
        - name: since
          in: query
          description: The `cursor` of the previous page. Omit it or send 0 to start from the beginning.
          schema: { type: integer, format: int64, minimum: 0 }
        - name: limit
          in: query
          description: The largest number of records in the page; 200 when omitted.
          schema: { type: integer, minimum: 1, maximum: 200 }
      responses:
        '200':
          description: One page, in commit order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordPage' }
        default: { $ref: '#/components/responses/Failure' }
  /{recordType}/{id}:
    put:
      tags: [records]
      operationId: putRecord
      summary: Store a record unless the stored version is as new or newer
      description: |
        An `updatedAt` over a minute ahead of the server is 422 `clock_ahead`, with `serverTime`.
        Upload the files in `fileIds` first: an unknown one is 409 `missing_files`, with
        `missingFileIds`, and the client uploads those again.
      x-max-body-bytes: 262144
      parameters:
        - { name: recordType, in: path, required: true, schema: { $ref: '#/components/schemas/RecordType' } }
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Identifier' } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordWrite' }
      responses:
        '200':
          description: The stored record, which the loser of a conflict or tie adopts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncRecord' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    tileToken: { type: apiKey, in: query, name: token }
    metricsToken: { type: http, scheme: bearer, description: The value of METRICS_TOKEN. }

  parameters:
    Latitude: { name: lat, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
    Longitude: { name: lon, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
    BoundingBox:
      name: bbox
      in: query
      required: true
      description: '`west,south,east,north` in degrees. West exceeds east across the antimeridian.'
      schema: { type: string, maxLength: 120 }

  responses:
    Failure:
      description: The request failed. A 429 also has a `Retry-After` header, in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    ErrorCode:
      type: string
      description: |
        400 `invalid_request`; 401 `unauthorized`, `invalid_code`; 403 `forbidden`,
        `subscription_required`; 404 `not_found`; 409 `conflict`, `file_conflict`, `missing_files`,
        `trial_used`; 413 `too_large`; 422 `invalid_value`, `clock_ahead`; 429 `rate_limited`;
        500 `internal`; 503 `unavailable`, `provider_unavailable`.
      enum:
        - invalid_request
        - unauthorized
        - invalid_code
        - forbidden
        - subscription_required
        - not_found
        - conflict
        - file_conflict
        - missing_files
        - trial_used
        - too_large
        - invalid_value
        - clock_ahead
        - rate_limited
        - internal
        - unavailable
        - provider_unavailable
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English for logs and developers. }
        field: { type: string, description: The parameter or body property at fault. }
        serverTime: { type: integer, format: int64, description: Set with `clock_ahead`. }
        missingFileIds:
          type: array
          description: Set with `missing_files`.
          items: { $ref: '#/components/schemas/Identifier' }
    Identifier:
      type: string
      description: An id that the client chooses, unique within its account and type.
      pattern: '^[A-Za-z0-9][A-Za-z0-9._:-]{0,127}$'

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Role:
      type: string
      enum: [pilot, crew]
    Entitlement:
      type: string
      description: '`none` is an account whose trial has not started or has ended.'
      enum: [none, trial, pro]
    User:
      type: object
      required:
        [id, email, displayName, role, entitlement, trialEndsAt, crewAddonSlots, disclaimerAcceptedAt]
      properties:
        id: { type: string }
        email: { type: string }
        displayName: { type: string, description: Empty until chosen. }
        role:
          description: Null until chosen.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Role' }]
        entitlement: { $ref: '#/components/schemas/Entitlement' }
        trialEndsAt:
          type: integer
          format: int64
          nullable: true
          description: Null until the trial starts; in the past once it has ended.
        crewAddonSlots:
          type: integer
          description: Team slots beyond the 4 base slots; one add-on gives 4. A team holds at most 8.
        disclaimerAcceptedAt: { type: integer, format: int64, nullable: true }
    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 1, maxLength: 80 }
        role: { $ref: '#/components/schemas/Role' }
        disclaimerAccepted:
          type: boolean
          description: True records the time of the first acceptance. False changes nothing.

    RecordType:
      type: string
      enum: [flights, balloons, cylinders, load-sheets, waypoints, settings, sensitive-areas]
    RecordBody:
      type: object
      description: Opaque to the server. A tombstone's body is stored as an empty object.
      additionalProperties: true
      x-go-type: json.RawMessage
    RecordFileIds:
      type: array
      description: |
        The files that the record needs, such as a flight's track segments. A file is kept as long
        as any live record of the account lists it. Omitting the list keeps the stored one. A
        tombstone's list is stored empty.
      maxItems: 2000
      items: { $ref: '#/components/schemas/Identifier' }
    RecordWrite:
      type: object
      required: [updatedAt, deleted, body]
      properties:
        updatedAt: { type: integer, format: int64, minimum: 0 }
        deleted: { type: boolean }
        body: { $ref: '#/components/schemas/RecordBody' }
        fileIds: { $ref: '#/components/schemas/RecordFileIds' }
    SyncRecord:
      type: object
      required: [id, updatedAt, deleted, body, fileIds]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        updatedAt: { type: integer, format: int64 }
        deleted: { type: boolean }
        body: { $ref: '#/components/schemas/RecordBody' }
        fileIds: { $ref: '#/components/schemas/RecordFileIds' }
    RecordPage:
      type: object
      required: [records, cursor, hasMore]
      properties:
        records:
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }
        cursor: { type: integer, format: int64, description: The next request's `since`. }
        hasMore: { type: boolean }
    StoredFile:
      type: object
      required: [id, sizeBytes]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        sizeBytes: { type: integer }

    TileLayerId:
      type: string
      enum: [street, topographic, chart]
    TileLayer:
      type: object
      required: [id, urlTemplate, attribution, minZoom, maxZoom, isOverlay, allowsOffline]
      properties:
        id: { $ref: '#/components/schemas/TileLayerId' }
        urlTemplate:
          type: string
          description: |
            An absolute URL with `{z}`, `{x}` and `{y}`, on the host that the request used. Its tile
            token lasts at least 30 days, or until sign-out.
        attribution: { type: string, description: Must be visible on the map. }
        minZoom: { type: integer }
        maxZoom: { type: integer }
        isOverlay: { type: boolean, description: The tiles are transparent and need a base layer. }
        allowsOffline: { type: boolean, description: The licence permits offline regions. }
    TileLayerList:
      type: object
      required: [layers]
      properties:
        layers:
          type: array
          items: { $ref: '#/components/schemas/TileLayer' }
        terrainAttribution: { type: string, description: Absent when no terrain source is configured. }

    WeatherModel:
      type: string
      enum: [icon_d2, arome, ukmo_uk, icon_eu, ukmo_global, ecmwf, gfs]
    WeatherHour:
      type: object
      description: A value that the model does not provide is null.
      required:
        [validAt, wind, gustMps, temperatureC, dewPointC, qnhHpa, visibilityM, precipitationMm, capeJPerKg, cloudCoverPercent]
      properties:
        validAt: { type: integer, format: int64 }
        wind:
          type: array
          description: Layers above the ground, lowest first, each `[metres MSL, from degrees true, m/s]`.
          items: { type: array, minItems: 3, maxItems: 3, items: { type: number, format: double } }
        gustMps: { type: number, format: double, nullable: true, description: The maximum at 10 m in the preceding hour. }
        temperatureC: { type: number, format: double, nullable: true }
        dewPointC: { type: number, format: double, nullable: true }
        qnhHpa: { type: number, format: double, nullable: true, description: Derived from the surface pressure. }
        visibilityM: { type: number, format: double, nullable: true }
        precipitationMm: { type: number, format: double, nullable: true, description: The sum of the preceding hour. }
        capeJPerKg: { type: number, format: double, nullable: true }
        cloudCoverPercent: { type: number, format: double, nullable: true }
    WeatherForecast:
      type: object
      required: [model, groundElevationM, fetchedAt, hours]
      properties:
        model: { $ref: '#/components/schemas/WeatherModel' }
        groundElevationM: { type: number, format: double, description: The height of the model's grid cell. }
        fetchedAt: { type: integer, format: int64, description: Hours old while the provider fails. }
        hours:
          type: array
          description: From the previous hour up to three days ahead.
          items: { $ref: '#/components/schemas/WeatherHour' }
    WeatherForecastSet:
      type: object
      required: [forecasts, uncoveredModels, unavailableModels]
      properties:
        forecasts: { type: array, items: { $ref: '#/components/schemas/WeatherForecast' } }
        uncoveredModels: { type: array, items: { $ref: '#/components/schemas/WeatherModel' } }
        unavailableModels: { type: array, items: { $ref: '#/components/schemas/WeatherModel' } }
    AirportReport:
      type: object
      description: A METAR. A value that it does not report is null.
      required:
        [stationId, name, lat, lon, observedAt, qnhHpa, windFromDeg, windSpeedMps, gustMps, temperatureC, dewPointC, rawText]
      properties:
        stationId: { type: string }
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        observedAt: { type: integer, format: int64 }
        qnhHpa: { type: number, format: double, nullable: true }
        windFromDeg: { type: number, format: double, nullable: true, description: Degrees true. Null for variable or calm wind. }
        windSpeedMps: { type: number, format: double, nullable: true }
        gustMps: { type: number, format: double, nullable: true }
        temperatureC: { type: number, format: double, nullable: true }
        dewPointC: { type: number, format: double, nullable: true }
        rawText: { type: string }
    AirportForecast:
      type: object
      description: A TAF.
      required: [stationId, lat, lon, issuedAt, validTo, rawText]
      properties:
        stationId: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        issuedAt: { type: integer, format: int64 }
        validTo: { type: integer, format: int64 }
        rawText: { type: string }
    AirportWeather:
      type: object
      required: [fetchedAt, reports, isTafUnavailable]
      properties:
        fetchedAt: { type: integer, format: int64 }
        reports:
          type: array
          description: The nearest five stations, then the nearest with a fresh QNH if they have none.
          items: { $ref: '#/components/schemas/AirportReport' }
        taf: { $ref: '#/components/schemas/AirportForecast' }
        isTafUnavailable: { type: boolean, description: The provider call for TAFs failed. }

    Coverage:
      type: string
      description: |
        How much of the box the data covers. An empty list means "nothing there" only with `full`.
        Obstacles are always `full`, and traffic is always `partial`, because many aircraft send no
        ADS-B.
      enum: [full, partial, none]
    Coordinates:
      type: array
      description: |
        Longitude and latitude in turn, to five decimals: `[lon, lat, lon, lat, …]`. Longitudes lie
        within ±180°, and an edge takes the shorter way round.
      items: { type: number, format: double }

    AirspaceClass:
      type: string
      enum: [A, B, C, D, E, F, G, unclassified]
    AirspaceType:
      type: string
      description: |
        `ctr` includes military control zones, `atz` other aerodrome and helicopter traffic zones,
        `restricted` overflight restrictions, `danger` alert and warning areas, `reserved` temporary
        reserved, segregated and military training areas, and `fir` upper regions and ACC sectors.
      enum:
        - ctr
        - tma
        - cta
        - atz
        - tmz
        - rmz
        - restricted
        - danger
        - prohibited
        - reserved
        - protected
        - sporting
        - fir
        - fis
        - other
      x-enum-varnames:
        - CTR
        - TMA
        - CTA
        - ATZ
        - TMZ
        - RMZ
        - Restricted
        - Danger
        - Prohibited
        - Reserved
        - Protected
        - Sporting
        - FIR
        - FIS
        - Other
    AirspaceLimit:
      type: object
      description: |
        The unit `fl` always has the reference `standard`, and no other unit has. The surface is
        0 ft above `ground`. Unlimited is flight level 999.
      required: [value, unit, reference]
      properties:
        value: { type: number, format: double }
        unit: { type: string, enum: [m, ft, fl], x-enum-varnames: [Metres, Feet, FlightLevel] }
        reference:
          type: string
          enum: [ground, msl, standard]
          x-enum-varnames: [Ground, MSL, Standard]
    AirspaceFrequency:
      type: object
      required: [mhz, name]
      properties:
        mhz: { type: string, description: 'With three decimals, such as `126.950`.' }
        name: { type: string, description: The station; empty when unknown. }
    Airspace:
      type: object
      required: [id, name, class, type, lower, upper, frequencies, isPartTime, rings]
      properties:
        id: { type: string, description: The same across imports while the airspace is unchanged. }
        name: { type: string }
        class: { $ref: '#/components/schemas/AirspaceClass' }
        type: { $ref: '#/components/schemas/AirspaceType' }
        lower: { $ref: '#/components/schemas/AirspaceLimit' }
        secondLower:
          description: A second floor. The higher of the two applies.
          allOf: [{ $ref: '#/components/schemas/AirspaceLimit' }]
        upper: { $ref: '#/components/schemas/AirspaceLimit' }
        frequencies:
          type: array
          description: The primary frequency comes first.
          items: { $ref: '#/components/schemas/AirspaceFrequency' }
        isPartTime:
          type: boolean
          description: Active by NOTAM, on demand or for stated dates. Whether it is active now is unknown.
        rings:
          type: array
          description: The outer boundary, then any holes. A ring does not repeat its first vertex.
          items: { $ref: '#/components/schemas/Coordinates' }
    AirspaceList:
      type: object
      required: [airspaces, coverage, dataAt, attribution]
      properties:
        airspaces:
          type: array
          items: { $ref: '#/components/schemas/Airspace' }
        coverage: { $ref: '#/components/schemas/Coverage' }
        dataAt: { type: integer, format: int64, description: The time of the oldest import that the answer uses. }
        attribution: { type: string }

    ObstacleType:
      type: string
      description: '`cable` is an aerial ropeway. `mast` includes towers, chimneys and pylons.'
      enum: [power_line, cable, wind_turbine, mast]
    Obstacle:
      type: object
      required: [id, type, heightM, isHeightEstimated, coordinates]
      properties:
        id: { type: string, description: 'The OpenStreetMap element, such as `way/123`.' }
        type: { $ref: '#/components/schemas/ObstacleType' }
        heightM: { type: number, format: double, description: 'The top above the ground; for a turbine, the blade tip.' }
        isHeightEstimated: { type: boolean, description: The height is a conservative default. }
        coordinates:
          description: One vertex for a turbine or mast, two or more for a power line or cable.
          allOf: [{ $ref: '#/components/schemas/Coordinates' }]
    ObstacleList:
      type: object
      required: [obstacles, coverage, dataAt, attribution]
      properties:
        obstacles:
          type: array
          items: { $ref: '#/components/schemas/Obstacle' }
        coverage: { $ref: '#/components/schemas/Coverage' }
        dataAt: { type: integer, format: int64, description: The time of the oldest download that the answer uses. }
        attribution: { type: string }

    TrafficCategory:
      type: string
      enum: [jet, prop, heli, glider, balloon, unknown]
    TrafficTarget:
      type: object
      description: An optional property is absent when the aircraft does not send it.
      required: [icao24, callsign, category, lat, lon, isOnGround, seenAt]
      properties:
        icao24: { type: string, description: Lower case. A `~` prefix marks a non-ICAO address. }
        callsign: { type: string, description: Empty when unknown. }
        category: { $ref: '#/components/schemas/TrafficCategory' }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        isOnGround: { type: boolean }
        pressureAltitudeM: { type: number, format: double, description: Relative to 1013.25 hPa; not MSL. }
        ellipsoidHeightM: { type: number, format: double, description: Above the WGS84 ellipsoid; not MSL. }
        trackDeg: { type: number, format: double, description: Degrees true. }
        speedMps: { type: number, format: double }
        verticalSpeedMps: { type: number, format: double }
        seenAt:
          type: integer
          format: int64
          description: The time of the position, on the clock of `serverTime`.
    TrafficList:
      type: object
      required: [targets, coverage, dataAt, serverTime, pollIntervalMs, attribution]
      properties:
        targets:
          type: array
          items: { $ref: '#/components/schemas/TrafficTarget' }
        coverage: { $ref: '#/components/schemas/Coverage' }
        dataAt: { type: integer, format: int64, description: The time of the oldest poll that the answer uses. }
        serverTime:
          type: integer
          format: int64
          description: A target's age is `serverTime` minus `seenAt`, whatever the client's clock says.
        pollIntervalMs: { type: integer, description: Asking more often returns the same positions. }
        attribution: { type: string }

    Team:
      type: object
      required: [id, code, pilotId, maxSlots]
      properties:
        id: { type: string }
        code:
          type: string
          description: Six characters of `23456789ABCDEFGHJKMNPQRSTUVWXYZ`.
        pilotId: { type: string }
        maxSlots: { type: integer, description: 'The member limit, which counts the pilot.' }
    CurrentTeam:
      type: object
      properties:
        team: { $ref: '#/components/schemas/Team' }
    TeamAgeMs:
      type: integer
      format: int64
      minimum: 0
      maximum: 31536000000
    TeamTalkId:
      type: integer
      format: int64
      description: A random number that the sender picks for each press of the button.
      minimum: 0
      maximum: 4294967295
    TeamLatitude: { type: number, format: double, minimum: -90, maximum: 90 }
    TeamLongitude: { type: number, format: double, minimum: -180, maximum: 180 }
    TeamFlightState:
      type: string
      enum: [idle, armed, airborne, landed]
    TeamLandingPoint:
      type: object
      required: [lat, lon, timeToLandingS]
      properties:
        lat: { $ref: '#/components/schemas/TeamLatitude' }
        lon: { $ref: '#/components/schemas/TeamLongitude' }
        timeToLandingS: { type: number, format: double }
    TeamLandingArea:
      type: object
      required: [lat, lon, radiusM]
      properties:
        lat: { $ref: '#/components/schemas/TeamLatitude' }
        lon: { $ref: '#/components/schemas/TeamLongitude' }
        radiusM: { type: number, format: double, minimum: 0 }
    TeamPosition:
      type: object
      description: |
        Unknown values are omitted. `flightState`, `landingPoint` and `landingArea` are relayed from
        the pilot only. The server orders each member's positions, so a receiver shows the last one.
      required: [lat, lon, fixTime, ageMs]
      properties:
        lat: { $ref: '#/components/schemas/TeamLatitude' }
        lon: { $ref: '#/components/schemas/TeamLongitude' }
        fixTime:
          type: integer
          format: int64
          description: |
            By the sender's clock, for ordering only. A fix no newer than the previous one is dropped,
            and one over 24 hours ahead of the server is refused with `clock_ahead`.
        ageMs: { $ref: '#/components/schemas/TeamAgeMs' }
        altM: { type: number, format: double, description: Metres MSL. }
        aglM: { type: number, format: double }
        courseDeg: { type: number, format: double, description: From true north. }
        speedMps: { type: number, format: double }
        climbMps: { type: number, format: double }
        flightState: { $ref: '#/components/schemas/TeamFlightState' }
        landingPoint: { $ref: '#/components/schemas/TeamLandingPoint' }
        landingArea: { $ref: '#/components/schemas/TeamLandingArea' }
    TeamMember:
      type: object
      required: [userId, name, role, lastSeenAgeMs]
      properties:
        userId: { type: string }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        lastSeenAgeMs: { $ref: '#/components/schemas/TeamAgeMs' }
        position: { $ref: '#/components/schemas/TeamPosition' }
    TeamNoticeKind:
      type: string
      description: |
        Any member sends the three one-tap messages. Only the pilot sends `intended_field` and
        `landed`, which need a `location`, and `field_cleared`, which withdraws the intended field.
      enum: [landing_soon, permission_to_land, do_not_land_here, intended_field, field_cleared, landed]
    TeamLocation:
      type: object
      required: [lat, lon]
      properties:
        lat: { $ref: '#/components/schemas/TeamLatitude' }
        lon: { $ref: '#/components/schemas/TeamLongitude' }
        name: { type: string, maxLength: 200 }
    TeamNotice:
      type: object
      required: [id, senderId, senderName, kind, ageMs]
      properties:
        id: { $ref: '#/components/schemas/Identifier' }
        senderId: { type: string }
        senderName: { type: string }
        kind: { $ref: '#/components/schemas/TeamNoticeKind' }
        location: { $ref: '#/components/schemas/TeamLocation' }
        ageMs: { $ref: '#/components/schemas/TeamAgeMs' }
    TeamDelivery:
      type: object
      required: [noticeId, isDelivered, deliveredUserIds]
      properties:
        noticeId: { $ref: '#/components/schemas/Identifier' }
        isDelivered:
          type: boolean
          description: The pilot has acknowledged a crew member's notice, or any crew member the pilot's.
        deliveredUserIds: { type: array, items: { type: string } }
    TeamTalk:
      type: object
      required: [talkId, userId]
      properties:
        talkId: { $ref: '#/components/schemas/TeamTalkId' }
        userId: { type: string }
    TeamErrorCode:
      type: string
      description: |
        `join` is answered with `team_full` (message "Team full"), `team_not_found` (a wrong code, or
        no current team), `removed`, `already_in_team` (the caller leads another team) or
        `rate_limited`. After `unavailable` or `rate_limited`, send the message again later.
      enum:
        - team_full
        - team_not_found
        - removed
        - already_in_team
        - not_joined
        - forbidden
        - invalid_message
        - clock_ahead
        - rate_limited
        - unavailable

    TeamClientMessage:
      oneOf:
        - { $ref: '#/components/schemas/TeamJoinRequest' }
        - { $ref: '#/components/schemas/TeamPositionRequest' }
        - { $ref: '#/components/schemas/TeamLeaveRequest' }
        - { $ref: '#/components/schemas/TeamRemoveRequest' }
        - { $ref: '#/components/schemas/TeamTalkStartRequest' }
        - { $ref: '#/components/schemas/TeamTalkEndRequest' }
        - { $ref: '#/components/schemas/TeamNoticeRequest' }
        - { $ref: '#/components/schemas/TeamAckRequest' }
        - { $ref: '#/components/schemas/TeamPingRequest' }
      discriminator:
        propertyName: type
        mapping:
          join: '#/components/schemas/TeamJoinRequest'
          pos: '#/components/schemas/TeamPositionRequest'
          leave: '#/components/schemas/TeamLeaveRequest'
          remove: '#/components/schemas/TeamRemoveRequest'
          ptt_start: '#/components/schemas/TeamTalkStartRequest'
          ptt_end: '#/components/schemas/TeamTalkEndRequest'
          notice: '#/components/schemas/TeamNoticeRequest'
          ack: '#/components/schemas/TeamAckRequest'
          ping: '#/components/schemas/TeamPingRequest'
    TeamJoinRequest:
      type: object
      description: |
        With a code, joins that team; crew leave their previous one. Without, resumes the caller's
        current team. Case, spaces and hyphens in the code are ignored. A member takes no new slot.
      required: [type]
      properties:
        type: { type: string, enum: [join] }
        code: { type: string, maxLength: 32 }
    TeamPositionRequest:
      allOf:
        - { $ref: '#/components/schemas/TeamPosition' }
        - type: object
          required: [type]
          properties:
            type: { type: string, enum: [pos] }
    TeamLeaveRequest:
      type: object
      description: Leaves the team. From the pilot, it ends the team.
      required: [type]
      properties:
        type: { type: string, enum: [leave] }
    TeamRemoveRequest:
      type: object
      description: The pilot removes a member, who cannot join this team again.
      required: [type, userId]
      properties:
        type: { type: string, enum: [remove] }
        userId: { type: string }
    TeamTalkStartRequest:
      type: object
      description: Answered with `ptt_granted` or `ptt_refused`.
      required: [type, talkId]
      properties:
        type: { type: string, enum: [ptt_start] }
        talkId: { $ref: '#/components/schemas/TeamTalkId' }
    TeamTalkEndRequest:
      type: object
      required: [type, talkId]
      properties:
        type: { type: string, enum: [ptt_end] }
        talkId: { $ref: '#/components/schemas/TeamTalkId' }
    TeamNoticeRequest:
      type: object
      description: |
        Answered with `delivery` once stored. Until then, send it again after each `joined`, with the
        same `id`, which is a random UUID; it is stored once.
      required: [type, id, kind, ageMs]
      properties:
        type: { type: string, enum: [notice] }
        id: { $ref: '#/components/schemas/Identifier' }
        kind: { $ref: '#/components/schemas/TeamNoticeKind' }
        location: { $ref: '#/components/schemas/TeamLocation' }
        ageMs: { $ref: '#/components/schemas/TeamAgeMs' }
    TeamAckRequest:
      type: object
      description: |
        Acknowledges a notice. One whose acknowledgement was lost arrives again, so a client announces
        each id once and acknowledges it every time.
      required: [type, noticeId]
      properties:
        type: { type: string, enum: [ack] }
        noticeId: { $ref: '#/components/schemas/Identifier' }
    TeamPingRequest:
      type: object
      description: |
        Answered with `pong`, also before `join`. Send it every 5 s or so, and treat the socket as dead
        when nothing at all arrives within 10 s of it.
      required: [type]
      properties:
        type: { type: string, enum: [ping] }

    TeamServerMessage:
      oneOf:
        - { $ref: '#/components/schemas/TeamJoinedEvent' }
        - { $ref: '#/components/schemas/TeamMembersEvent' }
        - { $ref: '#/components/schemas/TeamPositionEvent' }
        - { $ref: '#/components/schemas/TeamSeenEvent' }
        - { $ref: '#/components/schemas/TeamEndedEvent' }
        - { $ref: '#/components/schemas/TeamTalkGrantedEvent' }
        - { $ref: '#/components/schemas/TeamTalkRefusedEvent' }
        - { $ref: '#/components/schemas/TeamTalkStartEvent' }
        - { $ref: '#/components/schemas/TeamTalkEndEvent' }
        - { $ref: '#/components/schemas/TeamNoticeEvent' }
        - { $ref: '#/components/schemas/TeamDeliveryEvent' }
        - { $ref: '#/components/schemas/TeamPongEvent' }
        - { $ref: '#/components/schemas/TeamErrorEvent' }
      discriminator:
        propertyName: type
        mapping:
          joined: '#/components/schemas/TeamJoinedEvent'
          members: '#/components/schemas/TeamMembersEvent'
          pos: '#/components/schemas/TeamPositionEvent'
          seen: '#/components/schemas/TeamSeenEvent'
          ended: '#/components/schemas/TeamEndedEvent'
          ptt_granted: '#/components/schemas/TeamTalkGrantedEvent'
          ptt_refused: '#/components/schemas/TeamTalkRefusedEvent'
          ptt_start: '#/components/schemas/TeamTalkStartEvent'
          ptt_end: '#/components/schemas/TeamTalkEndEvent'
          notice: '#/components/schemas/TeamNoticeEvent'
          delivery: '#/components/schemas/TeamDeliveryEvent'
          pong: '#/components/schemas/TeamPongEvent'
          error: '#/components/schemas/TeamErrorEvent'
    TeamJoinedEvent:
      type: object
      description: The team's state, which replaces the client's.
      required: [type, team, members, notices, deliveries]
      properties:
        type: { type: string, enum: [joined] }
        team: { $ref: '#/components/schemas/Team' }
        members:
          type: array
          description: The pilot first, then in order of joining.
          items: { $ref: '#/components/schemas/TeamMember' }
        intendedField: { $ref: '#/components/schemas/TeamNotice' }
        landing: { $ref: '#/components/schemas/TeamNotice' }
        talk: { $ref: '#/components/schemas/TeamTalk' }
        notices:
          type: array
          description: Those that the caller has not acknowledged, oldest first.
          items: { $ref: '#/components/schemas/TeamNotice' }
        deliveries:
          type: array
          description: The state of the caller's own notices.
          items: { $ref: '#/components/schemas/TeamDelivery' }
    TeamMembersEvent:
      type: object
      description: Sent when a member joins, leaves or is removed.
      required: [type, team, members]
      properties:
        type: { type: string, enum: [members] }
        team: { $ref: '#/components/schemas/Team' }
        members:
          type: array
          items: { $ref: '#/components/schemas/TeamMember' }
    TeamPositionEvent:
      type: object
      description: |
        Another member's position. It also means that the member was seen when it arrives, unless
        `lastSeenAgeMs` says otherwise.
      required: [type, userId, position]
      properties:
        type: { type: string, enum: [pos] }
        userId: { type: string }
        position: { $ref: '#/components/schemas/TeamPosition' }
        lastSeenAgeMs: { $ref: '#/components/schemas/TeamAgeMs' }
    TeamSeenEvent:
      type: object
      description: A member is connected but has had no new position for 15 s.
      required: [type, userId]
      properties:
        type: { type: string, enum: [seen] }
        userId: { type: string }
    TeamEndedEvent:
      type: object
      description: The caller is no longer a member. The socket then closes.
      required: [type, reason]
      properties:
        type: { type: string, enum: [ended] }
        reason: { type: string, enum: [ended, left, removed] }
    TeamTalkGrantedEvent:
      type: object
      required: [type, talkId]
      properties:
        type: { type: string, enum: [ptt_granted] }
        talkId: { $ref: '#/components/schemas/TeamTalkId' }
    TeamTalkRefusedEvent:
      type: object
      description: The member `userId` has the floor.
      required: [type, talkId, userId]
      properties:
        type: { type: string, enum: [ptt_refused] }
        talkId: { $ref: '#/components/schemas/TeamTalkId' }
        userId: { type: string }
    TeamTalkStartEvent:
      type: object
      description: Another member has the floor. It replaces any earlier talk.
      required: [type, talkId, userId]
      properties:
        type: { type: string, enum: [ptt_start] }
        talkId: { $ref: '#/components/schemas/TeamTalkId' }
        userId: { type: string }
    TeamTalkEndEvent:
      type: object
      description: Sent to the talker too. `timeout` is after 60 s, or 5 s without audio.
      required: [type, talkId, userId, reason]
      properties:
        type: { type: string, enum: [ptt_end] }
        talkId: { $ref: '#/components/schemas/TeamTalkId' }
        userId: { type: string }
        reason: { type: string, enum: [released, timeout, disconnected] }
    TeamNoticeEvent:
      type: object
      required: [type, notice]
      properties:
        type: { type: string, enum: [notice] }
        notice: { $ref: '#/components/schemas/TeamNotice' }
    TeamDeliveryEvent:
      type: object
      description: Sent to a notice's sender when it is stored, and after each acknowledgement.
      required: [type, delivery]
      properties:
        type: { type: string, enum: [delivery] }
        delivery: { $ref: '#/components/schemas/TeamDelivery' }
    TeamPongEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pong] }
    TeamErrorEvent:
      type: object
      description: A message was refused. The socket stays open.
      required: [type, code, message]
      properties:
        type: { type: string, enum: [error] }
        code: { $ref: '#/components/schemas/TeamErrorCode' }
        message: { type: string }
        noticeId: { $ref: '#/components/schemas/Identifier' }
