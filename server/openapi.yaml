openapi: 3.0.3
info:
  title: Crayday API
  version: '1'
paths:
  /albums:
    get:
      operationId: albums_list
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: entry_id
        schema:
          type: string
          format: uuid
        description: Only albums that hold this entry.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlbumList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: albums_create
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      tags:
      - albums
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlbumCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}:
    get:
      operationId: albums_retrieve
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: albums_partial_update
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAlbumUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: albums_destroy
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/available-entries:
    get:
      operationId: albums_available_entries_list
      description: List the requester's finished entries that the album does not hold
        yet.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAvailableEntryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards:
    get:
      operationId: albums_cards_list
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlbumCardList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: albums_cards_create
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlbumCardCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlbumCard'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards/{entry_id}:
    get:
      operationId: albums_cards_retrieve
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlbumCard'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: albums_cards_destroy
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards/{entry_id}/comments:
    get:
      operationId: albums_cards_comments_list
      description: List a card's comments, newest first.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCommentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: albums_cards_comments_create
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards/{entry_id}/comments/{comment_id}:
    delete:
      operationId: albums_cards_comments_destroy
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: comment_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards/{entry_id}/comments/{comment_id}/reports:
    post:
      operationId: albums_cards_comments_reports_create
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: comment_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards/{entry_id}/export:
    get:
      operationId: albums_cards_export_retrieve
      description: Return the drawing to save or print, watermarked when the requester
        has no plan.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - print
          type: string
          default: full
          minLength: 1
        description: |-
          * `full` - full
          * `print` - print
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards/{entry_id}/reports:
    post:
      operationId: albums_cards_reports_create
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards/{entry_id}/versions/{version_id}/image:
    get:
      operationId: albums_cards_versions_image_retrieve
      description: Return the card's current drawing. Any other version_id is a 404.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: version_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards/{entry_id}/versions/{version_id}/thumbnail:
    get:
      operationId: albums_cards_versions_thumbnail_retrieve
      description: Return the card's current drawing. Any other version_id is a 404.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: version_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/cards/batch:
    post:
      operationId: albums_cards_batch_create
      description: Add several of the requester's entries, all or none.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlbumCardBatchRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/invites:
    get:
      operationId: albums_invites_list
      description: List the invites that still work, newest first.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: albums_invites_create
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/invites/{code}:
    delete:
      operationId: albums_invites_destroy
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/members/{user_id}:
    delete:
      operationId: albums_members_destroy
      description: Remove a member, or leave the album when user_id is the requester's.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /albums/{album_id}/seen:
    post:
      operationId: albums_seen_create
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: album_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - albums
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/guest:
    post:
      operationId: auth_guest_create
      description: Create a guest and its session.
      tags:
      - auth
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Issue new tokens. A revoked or expired session gets 401.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/reset-code:
    post:
      operationId: auth_reset_code_create
      description: Mail a reset code. The reply, and its timing, are the same for
        an unknown email.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/reset-password:
    post:
      operationId: auth_reset_password_create
      description: Set a new password with a mailed code, revoke every session, and
        sign in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - bearerAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/sign-in:
    post:
      operationId: auth_sign_in_create
      description: Start a session. With a guest's bearer token, the guest's entry
        moves to the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      security:
      - bearerAuth: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: Revoke the session of `refresh` or, without it, the session of
        the bearer token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignOutRequest'
      security:
      - bearerAuth: []
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/sign-up:
    post:
      operationId: auth_sign_up_create
      description: Create an account. With a guest's bearer token, that guest becomes
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - bearerAuth: []
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /blocks:
    get:
      operationId: blocks_list
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - blocks
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBlockedPersonList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /blocks/{user_id}:
    put:
      operationId: blocks_update
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: blocks_destroy
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: user_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /calendar/days:
    get:
      operationId: calendar_days_list
      description: List the dates of one month that have entries, oldest first.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}$
        required: true
      tags:
      - calendar
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CalendarDay'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /calendar/months:
    get:
      operationId: calendar_months_list
      description: List the months that have entries, oldest first.
      tags:
      - calendar
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CalendarMonth'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /custom-styles:
    get:
      operationId: custom_styles_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - custom-styles
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomStyleList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: custom_styles_create
      tags:
      - custom-styles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomStyleCreationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CustomStyle'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /entries:
    get:
      operationId: entries_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: date
        schema:
          type: string
          format: date
      - in: query
        name: family
        schema:
          enum:
          - watercolor
          - oilPastel
          - crayon
          - lineArt
          - collage
          - stickers
          - pets
          type: string
          minLength: 1
        description: |-
          * `watercolor` - watercolor
          * `oilPastel` - oilPastel
          * `crayon` - crayon
          * `lineArt` - lineArt
          * `collage` - collage
          * `stickers` - stickers
          * `pets` - pets
      - in: query
        name: month
        schema:
          type: string
          minLength: 1
          pattern: ^[1-9][0-9]{3}-(0[1-9]|1[0-2])$
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
          maxLength: 1600
        description: Words that the title must all contain, ignoring case and accents.
      tags:
      - entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEntryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: entries_create
      description: Upload a photo and start its drawing.
      tags:
      - entries
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/EntryCreationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /entries/{entry_id}:
    get:
      operationId: entries_retrieve
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: entries_partial_update
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEntryUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: entries_destroy
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /entries/{entry_id}/export:
    get:
      operationId: entries_export_retrieve
      description: The current drawing, to save or print. It is watermarked for a
        user without a plan.
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - print
          type: string
          default: full
          minLength: 1
        description: |-
          * `full` - full
          * `print` - print
      tags:
      - entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /entries/{entry_id}/redraws:
    post:
      operationId: entries_redraws_create
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedrawRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /entries/{entry_id}/reports:
    post:
      operationId: entries_reports_create
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /entries/{entry_id}/retries:
    post:
      operationId: entries_retries_create
      description: Draw a failed entry again.
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RetryRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /entries/{entry_id}/versions/{version_id}/image:
    get:
      operationId: entries_versions_image_retrieve
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: version_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /entries/{entry_id}/versions/{version_id}/thumbnail:
    get:
      operationId: entries_versions_thumbnail_retrieve
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: version_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: health_retrieve
      description: Succeeds while the process serves requests.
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
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /invites/{code}:
    get:
      operationId: invites_retrieve
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /invites/{code}/accept:
    post:
      operationId: invites_accept_create
      description: A view for signed-up users. Guests have no albums, invites, comments
        or blocks.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - invites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: me_retrieve
      description: Return the user, the active plan and what is left of it.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: me_partial_update
      description: Change the display name.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: me_destroy
      description: Delete the user with every row and file. The JSON body holds an
        account's `password`.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/email:
    put:
      operationId: me_email_update
      description: Change the email, given the current password.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/entitlement:
    post:
      operationId: me_entitlement_create
      description: Verify a store receipt and record its entitlement. Repeating it
        changes nothing.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/export:
    get:
      operationId: me_export_retrieve
      description: Stream the whole diary as a ZIP of drawings, photos, diary.json
        and index.html.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/export/summary:
    get:
      operationId: me_export_summary_retrieve
      description: Describe the export. The ZIP has no Content-Length, so progress
        uses this estimate.
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /me/password:
    put:
      operationId: me_password_update
      description: Change the password, and revoke the sessions of all other devices.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /memory:
    get:
      operationId: memory_retrieve
      description: Return an entry from this day of an earlier year or of last month,
        if there is one.
      parameters:
      - in: query
        name: today
        schema:
          type: string
          format: date
        description: The date on the requester's device.
        required: true
      tags:
      - memory
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoryResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /ready:
    get:
      operationId: ready_retrieve
      description: Succeeds when PostgreSQL, Redis and file storage answer, and is
        503 otherwise.
      tags:
      - ready
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /style-descriptions/parse:
    post:
      operationId: style_descriptions_parse_create
      description: Show how a custom description or a redraw note would be understood.
        Charges nothing.
      tags:
      - style-descriptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DescriptionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParsedDescription'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /styles:
    get:
      operationId: styles_list
      tags:
      - styles
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Style'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /styles/{style_id}/sample:
    get:
      operationId: styles_sample_retrieve
      parameters:
      - in: path
        name: style_id
        schema:
          type: string
        required: true
      tags:
      - styles
      security:
      - {}
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Album:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        shared:
          type: boolean
        role:
          $ref: '#/components/schemas/RoleEnum'
        members:
          type: array
          items:
            $ref: '#/components/schemas/AlbumMember'
        card_count:
          type: integer
        cover_entry_id:
          type: string
          format: uuid
          nullable: true
        preview_cards:
          type: array
          items:
            $ref: '#/components/schemas/CardPreview'
          description: The cover, then the newest cards.
        has_unseen:
          type: boolean
        seen_at:
          type: string
          format: date-time
      required:
      - card_count
      - cover_entry_id
      - has_unseen
      - id
      - members
      - name
      - preview_cards
      - role
      - seen_at
      - shared
    AlbumCard:
      type: object
      properties:
        entry_id:
          type: string
          format: uuid
        title:
          type: string
        date:
          type: string
          format: date
        thumbnail_url:
          type: string
          readOnly: true
        image_url:
          type: string
          readOnly: true
        author:
          $ref: '#/components/schemas/Person'
        added_at:
          type: string
          format: date-time
        comment_count:
          type: integer
        last_comment_at:
          type: string
          format: date-time
          nullable: true
          description: The time of the latest comment by someone else.
      required:
      - added_at
      - author
      - comment_count
      - date
      - entry_id
      - image_url
      - last_comment_at
      - thumbnail_url
      - title
    AlbumCardBatchRequest:
      type: object
      properties:
        entry_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
      required:
      - entry_ids
    AlbumCardCreateRequest:
      type: object
      properties:
        entry_id:
          type: string
          format: uuid
      required:
      - entry_id
    AlbumCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          description: At most 30 user-perceived characters.
          maxLength: 480
      required:
      - id
      - name
    AlbumMember:
      type: object
      description: All that album members learn about each other.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
        role:
          $ref: '#/components/schemas/RoleEnum'
        is_blocked:
          type: boolean
      required:
      - display_name
      - id
      - is_blocked
      - role
    AvailableEntry:
      type: object
      properties:
        entry_id:
          type: string
          format: uuid
        title:
          type: string
        date:
          type: string
          format: date
        thumbnail_url:
          type: string
          nullable: true
          readOnly: true
      required:
      - date
      - entry_id
      - thumbnail_url
      - title
    BlockedPerson:
      type: object
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
      required:
      - display_name
      - id
    CalendarDay:
      type: object
      properties:
        date:
          type: string
          format: date
        entry_count:
          type: integer
        cover:
          allOf:
          - $ref: '#/components/schemas/EntrySummary'
          description: The date's newest finished entry, or else its newest entry.
      required:
      - cover
      - date
      - entry_count
    CalendarMonth:
      type: object
      properties:
        month:
          type: string
          pattern: ^[0-9]{4}-[0-9]{2}$
        entry_count:
          type: integer
      required:
      - entry_count
      - month
    CardPreview:
      type: object
      properties:
        entry_id:
          type: string
          format: uuid
        title:
          type: string
        date:
          type: string
          format: date
        thumbnail_url:
          type: string
          readOnly: true
      required:
      - date
      - entry_id
      - thumbnail_url
      - title
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          description: At most 300 user-perceived characters.
          maxLength: 4800
        author:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - author
      - created_at
      - id
      - text
    CommentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          description: At most 300 user-perceived characters.
          maxLength: 4800
      required:
      - id
      - text
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    CustomStyle:
      type: object
      properties:
        id:
          type: string
          format: uuid
        description:
          type: string
        is_charged:
          type: boolean
          readOnly: true
          description: Whether a drawing has used the style, which makes reuse free.
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - description
      - id
      - is_charged
    CustomStyleCreationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        description:
          type: string
          minLength: 1
          description: At most 200 user-perceived characters.
          maxLength: 3200
      required:
      - description
      - id
    DescriptionRequest:
      type: object
      properties:
        text:
          type: string
          description: At most 200 user-perceived characters.
          maxLength: 3200
      required:
      - text
    Entry:
      type: object
      description: Serializes the rows of entries.selectors.list_entries.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
          readOnly: true
        title:
          type: string
          readOnly: true
        style_id:
          type: string
          nullable: true
        custom_style_id:
          type: string
          format: uuid
          nullable: true
        family:
          $ref: '#/components/schemas/FamilyEnum'
        status:
          allOf:
          - $ref: '#/components/schemas/StatusEnum'
          readOnly: true
        active_job_id:
          type: string
          format: uuid
          nullable: true
        stage:
          description: Progress of the active job. Null while it waits in the queue.
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/StageEnum'
          - $ref: '#/components/schemas/NullEnum'
        error_code:
          description: Why the latest job failed.
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/ErrorCodeEnum'
          - $ref: '#/components/schemas/NullEnum'
        redraws_used:
          type: integer
          readOnly: true
        current_version:
          type: integer
          nullable: true
          readOnly: true
          description: An index into versions.
        versions:
          type: array
          items:
            $ref: '#/components/schemas/EntryVersion'
        image_url:
          type: string
          nullable: true
          readOnly: true
        thumbnail_url:
          type: string
          nullable: true
          readOnly: true
        saved_to_library:
          type: boolean
          readOnly: true
        watermarked:
          type: boolean
          readOnly: true
          description: Whether the owner's exports carry a watermark.
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - active_job_id
      - created_at
      - current_version
      - custom_style_id
      - date
      - error_code
      - family
      - id
      - image_url
      - redraws_used
      - saved_to_library
      - stage
      - status
      - style_id
      - thumbnail_url
      - title
      - versions
      - watermarked
    EntryCreationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        photo:
          type: string
          format: binary
        date:
          type: string
          format: date
        style_id:
          type: string
          minLength: 1
        custom_style_id:
          type: string
          format: uuid
        title:
          type: string
          default: ''
          description: At most 40 user-perceived characters.
          maxLength: 640
      required:
      - date
      - id
      - photo
    EntrySummary:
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
        title:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/StatusEnum'
          readOnly: true
        thumbnail_url:
          type: string
          nullable: true
          readOnly: true
      required:
      - date
      - id
      - status
      - thumbnail_url
      - title
    EntryVersion:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        index:
          type: integer
          readOnly: true
        image_url:
          type: string
          nullable: true
          readOnly: true
        thumbnail_url:
          type: string
          nullable: true
          readOnly: true
        feedback_chips:
          type: array
          items:
            $ref: '#/components/schemas/FeedbackChipsEnum'
        feedback_note:
          type: string
          readOnly: true
      required:
      - feedback_chips
      - feedback_note
      - id
      - image_url
      - index
      - thumbnail_url
    ErrorCodeEnum:
      enum:
      - drawing_failed
      - drawing_timeout
      - unsafe_photo
      type: string
    ExportSummary:
      type: object
      properties:
        entry_count:
          type: integer
        estimated_byte_count:
          type: integer
        is_watermarked:
          type: boolean
      required:
      - entry_count
      - estimated_byte_count
      - is_watermarked
    FamilyEnum:
      enum:
      - watercolor
      - oilPastel
      - crayon
      - lineArt
      - collage
      - stickers
      - pets
      type: string
      description: |-
        * `watercolor` - watercolor
        * `oilPastel` - oilPastel
        * `crayon` - crayon
        * `lineArt` - lineArt
        * `collage` - collage
        * `stickers` - stickers
        * `pets` - pets
    FeedbackChipsEnum:
      enum:
      - faces
      - colors
      - too_busy
      - wrong_style
      - details_lost
      type: string
      description: |-
        * `faces` - faces
        * `colors` - colors
        * `too_busy` - too_busy
        * `wrong_style` - wrong_style
        * `details_lost` - details_lost
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Invite:
      type: object
      properties:
        code:
          type: string
        url:
          type: string
          format: uri
        expires_at:
          type: string
          format: date-time
      required:
      - code
      - expires_at
      - url
    InvitePreview:
      type: object
      properties:
        is_member:
          type: boolean
        album_name:
          type: string
        inviter_name:
          type: string
        member_count:
          type: integer
      required:
      - album_name
      - inviter_name
      - is_member
      - member_count
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          nullable: true
        display_name:
          type: string
        is_guest:
          type: boolean
        plan:
          allOf:
          - $ref: '#/components/schemas/PlanEnum'
          description: |-
            `none` after the period ends.

            * `none` - None
            * `basic` - Basic
            * `premium` - Premium
        period_end:
          type: string
          format: date-time
          nullable: true
          description: Null without a plan.
        free_drawing_used:
          type: boolean
        entry_limit:
          type: integer
        remaining_entry_count:
          type: integer
        custom_style_limit:
          type: integer
        remaining_custom_style_count:
          type: integer
      required:
      - custom_style_limit
      - display_name
      - email
      - entry_limit
      - free_drawing_used
      - id
      - is_guest
      - period_end
      - plan
      - remaining_custom_style_count
      - remaining_entry_count
    Memory:
      type: object
      properties:
        months_ago:
          type: integer
          description: 1, or a multiple of 12.
        entry:
          $ref: '#/components/schemas/EntrySummary'
      required:
      - entry
      - months_ago
    MemoryResult:
      type: object
      properties:
        memory:
          allOf:
          - $ref: '#/components/schemas/Memory'
          nullable: true
      required:
      - memory
    NullEnum:
      enum:
      - null
    PaginatedAlbumCardList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AlbumCard'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAlbumList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Album'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAvailableEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AvailableEntry'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedBlockedPersonList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BlockedPerson'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCommentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCustomStyleList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CustomStyle'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Entry'
        next:
          type: string
          format: uri
          nullable: true
    ParsedDescription:
      type: object
      properties:
        understood_terms:
          type: array
          items:
            type: string
        suggestions:
          type: array
          items:
            type: string
      required:
      - suggestions
      - understood_terms
    PasswordChangeRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - new_password
      - password
    PasswordResetRequest:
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
          maxLength: 6
        new_password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - code
      - email
      - new_password
    PatchedAlbumUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          description: At most 30 user-perceived characters.
          maxLength: 480
        cover_entry_id:
          type: string
          format: uuid
    PatchedEntryUpdateRequest:
      type: object
      properties:
        title:
          type: string
          description: At most 40 user-perceived characters.
          maxLength: 640
        current_version:
          type: integer
          maximum: 2
          minimum: 0
        saved_to_library:
          type: boolean
    PatchedProfileRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          description: At most 30 user-perceived characters.
          maxLength: 480
    Person:
      type: object
      description: All that album members learn about each other.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
      required:
      - display_name
      - id
    PersonRequest:
      type: object
      description: All that album members learn about each other.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
          minLength: 1
      required:
      - display_name
      - id
    PlanEnum:
      enum:
      - none
      - basic
      - premium
      type: string
      description: |-
        * `none` - None
        * `basic` - Basic
        * `premium` - Premium
    ReasonEnum:
      enum:
      - sexual
      - violence
      - harassment
      - privacy
      - spam
      - other
      type: string
      description: |-
        * `sexual` - Sexual
        * `violence` - Violence
        * `harassment` - Harassment
        * `privacy` - Privacy
        * `spam` - Spam
        * `other` - Other
    ReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
          description: Opaque; only the receipt verifier reads it.
      required:
      - receipt
    RedrawRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        feedback_chips:
          type: array
          items:
            $ref: '#/components/schemas/FeedbackChipsEnum'
          maxItems: 5
        feedback_note:
          type: string
          default: ''
          description: At most 120 user-perceived characters.
          maxLength: 1920
      required:
      - id
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    ReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReasonEnum'
        note:
          type: string
          description: At most 300 user-perceived characters.
          maxLength: 4800
      required:
      - id
      - reason
    ResetCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    RetryRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    RoleEnum:
      enum:
      - owner
      - member
      type: string
      description: |-
        * `owner` - Owner
        * `member` - Member
    SignOutRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
    SignUpRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          description: At most 30 user-perceived characters.
          maxLength: 480
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - display_name
      - email
      - password
    StageEnum:
      enum:
      - checking
      - analyzing
      - composing
      - rendering
      type: string
    StatusEnum:
      enum:
      - drawing
      - ready
      - failed
      type: string
      description: |-
        * `drawing` - Drawing
        * `ready` - Ready
        * `failed` - Failed
    Style:
      type: object
      properties:
        id:
          type: string
          maxLength: 64
        family:
          $ref: '#/components/schemas/FamilyEnum'
        name:
          type: string
          maxLength: 64
        description:
          type: string
        sample_url:
          type: string
          readOnly: true
      required:
      - description
      - family
      - id
      - name
      - sample_url
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    Error:
      type: object
      required:
      - code
      - detail
      properties:
        code:
          type: string
          description: Stable identifier of the error.
        detail:
          type: string
          description: Technical description, not for users.
        fields:
          type: object
          description: Error codes by field name, when code is invalid_input.
          additionalProperties:
            type: array
            items:
              type: string
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
servers:
- url: /api/v1
