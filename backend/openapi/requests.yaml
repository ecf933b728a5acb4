paths:
  /requests:
    get:
      operationId: listOwnerRequests
      summary: Lists the caller's requests for a home, newest first
      parameters:
        - $ref: ./common.yaml#/parameters/HomeId
        - name: cursor
          in: query
          schema: { $ref: "./common.yaml#/schemas/Id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ProRequestPage" }
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createRequest
      summary: Sends a request to at most three pros
      description: >-
        The job is a diagnosisId, an issueCode, or a trade and a title. 400 job_undescribed,
        invalid_phone; 404 not_found, history_not_found, photo_not_found, system_not_found; 409
        no_pros_in_range, pros_changed, quote_already_accepted, or request_exists with
        details.requestId.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/schemas/ProRequestInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ProRequest" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /pro/requests:
    get:
      operationId: listProRequests
      summary: Lists the requests that a pro received, newest first
      description: >-
        403 pro_role_required, email_not_verified, pro_profile_required, pro_suspended.
      parameters:
        - name: group
          in: query
          schema:
            type: string
            enum: [inbox, scheduled, past]
            default: inbox
        - name: cursor
          in: query
          schema: { $ref: "./common.yaml#/schemas/Id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ProRequestPage" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /requests/{id}:
    get:
      operationId: getRequest
      summary: Returns a request as its owner or as one of its pros sees it
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ProRequest" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /requests/{id}/cancel:
    post:
      operationId: cancelRequest
      summary: Cancels a request as its owner, or a job as its pro
      description: >-
        409 job_completed.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ProRequest" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /requests/{id}/decline:
    post:
      operationId: declineRequest
      summary: Turns a request down and withdraws the caller's quote
      description: >-
        409 quote_already_accepted, request_cancelled.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ProRequest" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /requests/{id}/invoice:
    post:
      operationId: uploadInvoice
      summary: Stores the invoice photo for a job's completion
      description: >-
        400 photo_not_jpeg; 409 job_completed, request_cancelled.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [id]
                properties:
                  id: { $ref: "./common.yaml#/schemas/Id" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /requests/{id}/complete:
    post:
      operationId: completeJob
      summary: Completes a job and writes its pro_job entry
      description: >-
        A repeat returns the stored request. 400 cost_reason_required; 404 photo_not_found; 409
        request_cancelled, entry_limit_reached.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [finalCostCents, workDone]
              properties:
                finalCostCents: { $ref: "./common.yaml#/schemas/Cents" }
                workDone:
                  type: string
                  maxLength: 3000
                  pattern: \S
                costReason: { type: string, maxLength: 500 }
                invoicePhotoId: { $ref: "./common.yaml#/schemas/NullableId" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ProRequest" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /requests/{id}/photos/{photoId}:
    get:
      operationId: getRequestPhoto
      summary: Returns a photo that the caller's view of the request names
      parameters:
        - $ref: ./common.yaml#/parameters/Id
        - name: photoId
          in: path
          required: true
          schema: { $ref: "./common.yaml#/schemas/Id" }
        - $ref: ./photos.yaml#/parameters/Size
      responses:
        "200": { $ref: "./photos.yaml#/responses/Jpeg" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  ProRequestInput:
    type: object
    description: sharesCosts and sharesPhotos apply to entryIds. Without proIds the server matches.
    required: [id, homeId]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      diagnosisId: { $ref: "./common.yaml#/schemas/NullableId" }
      issueCode: { $ref: "./common.yaml#/schemas/NullableName" }
      trade: { $ref: "./pros.yaml#/schemas/Trade" }
      title: { $ref: "./common.yaml#/schemas/Name" }
      description: { $ref: "./common.yaml#/schemas/Text" }
      photoIds:
        type: array
        items: { $ref: "./common.yaml#/schemas/Id" }
        maxItems: 4
        uniqueItems: true
      systemId: { $ref: "./common.yaml#/schemas/NullableId" }
      entryIds:
        type: array
        items: { $ref: "./common.yaml#/schemas/Id" }
        maxItems: 20
        uniqueItems: true
      sharesCosts: { type: boolean }
      sharesPhotos: { type: boolean }
      window: { type: string, maxLength: 200 }
      notes: { $ref: "./common.yaml#/schemas/Text" }
      contactPhone: { $ref: "./common.yaml#/schemas/NullableName" }
      position: { $ref: "./pros.yaml#/schemas/Position" }
      proIds:
        type: array
        items: { $ref: "./common.yaml#/schemas/Id" }
        minItems: 1
        maxItems: 3
        uniqueItems: true
      replacesRequestId: { $ref: "./common.yaml#/schemas/Id" }
  ProRequestPage:
    type: object
    additionalProperties: false
    required: [items, nextCursor]
    properties:
      items:
        type: array
        items: { $ref: "#/schemas/ProRequest" }
      nextCursor: { type: [string, "null"] }
  ProRequest:
    type: object
    description: Only the owner gets homeId to pros. Only a pro gets stage to contact.
    additionalProperties: false
    required:
      [
        id,
        status,
        cancelReason,
        isInherited,
        trade,
        title,
        snapshot,
        window,
        notes,
        proCount,
        quotes,
        job,
        createdAt,
      ]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      status:
        type: string
        enum: [open, quoted, accepted, completed, cancelled]
      cancelReason:
        type: [string, "null"]
        enum: [owner, pro, replaced, transferred, home_erased, null]
      isInherited:
        type: boolean
        description: An earlier owner booked the job
      trade: { $ref: "./pros.yaml#/schemas/Trade" }
      title: { type: string }
      snapshot: { $ref: "#/schemas/RequestSnapshot" }
      window: { type: string }
      notes: { type: string }
      proCount: { type: integer }
      quotes:
        type: array
        items: { $ref: "./quotes.yaml#/schemas/Quote" }
      job: { $ref: "#/schemas/ProJob" }
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      diagnosisId: { $ref: "./common.yaml#/schemas/NullableId" }
      systemId: { $ref: "./common.yaml#/schemas/NullableId" }
      contactPhone: { type: [string, "null"] }
      proIds:
        type: array
        items: { $ref: "./common.yaml#/schemas/Id" }
      pros:
        type: array
        items: { $ref: "./pros.yaml#/schemas/NearbyPro" }
      stage:
        type: string
        enum: [new, quoted, declined, lost, scheduled, completed, cancelled]
      distanceMiles: { type: integer }
      contact:
        type: [object, "null"]
        additionalProperties: false
        required: [address, email, phone]
        properties:
          address: { type: string }
          email: { type: [string, "null"] }
          phone: { type: [string, "null"] }
  RequestSnapshot:
    type: object
    additionalProperties: false
    required:
      [
        issueCode,
        description,
        part,
        urgency,
        hazards,
        priceLowCents,
        priceHighCents,
        locality,
        system,
        photoIds,
        history,
      ]
    properties:
      issueCode: { type: [string, "null"] }
      description: { type: string }
      part: { type: [string, "null"] }
      urgency:
        type: [string, "null"]
        enum: [low, medium, high, hazard, null]
      hazards:
        type: array
        items: { $ref: "./diagnoses.yaml#/schemas/Hazard" }
      priceLowCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      priceHighCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      locality: { type: string }
      system:
        type: [object, "null"]
        additionalProperties: false
        required: [label, installYear, brand, model]
        properties:
          label: { type: string }
          installYear: { type: [integer, "null"] }
          brand: { type: [string, "null"] }
          model: { type: [string, "null"] }
      photoIds:
        type: array
        items: { $ref: "./common.yaml#/schemas/Id" }
      history:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [id, type, date, description, costCents, photoIds]
          properties:
            id: { $ref: "./common.yaml#/schemas/Id" }
            type: { $ref: "./entries.yaml#/schemas/EntryType" }
            date: { $ref: "./common.yaml#/schemas/Date" }
            description: { type: string }
            costCents: { $ref: "./common.yaml#/schemas/NullableCents" }
            photoIds:
              type: array
              items: { $ref: "./common.yaml#/schemas/Id" }
  ProJob:
    type: [object, "null"]
    additionalProperties: false
    required:
      [
        proId,
        businessName,
        phone,
        email,
        quotedCents,
        earliestDate,
        finalCostCents,
        workDone,
        costReason,
        invoicePhotoId,
        entryId,
        completedOn,
      ]
    properties:
      proId: { $ref: "./common.yaml#/schemas/NullableId" }
      businessName: { type: string }
      phone: { type: [string, "null"] }
      email: { type: [string, "null"] }
      quotedCents: { $ref: "./common.yaml#/schemas/Cents" }
      earliestDate: { $ref: "./common.yaml#/schemas/Date" }
      finalCostCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      workDone: { type: [string, "null"] }
      costReason: { type: [string, "null"] }
      invoicePhotoId: { $ref: "./common.yaml#/schemas/NullableId" }
      entryId: { $ref: "./common.yaml#/schemas/NullableId" }
      completedOn: { $ref: "./common.yaml#/schemas/NullableDate" }
