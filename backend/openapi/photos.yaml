paths:
  /photos:
    post:
      operationId: uploadPhoto
      summary: Stores a JPEG upright, at most 2048 px long, without its metadata
      description: 400 photo_not_jpeg; 413 file_too_large (10 MB), photo_too_many_pixels (50 megapixels).
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, homeId, file]
              properties:
                id: { $ref: "./common.yaml#/schemas/Id" }
                homeId: { $ref: "./common.yaml#/schemas/Id" }
                file:
                  type: string
                  format: binary
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Photo" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Returns a photo's JPEG
      description: 404 photo_not_found, photo_damaged.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
        - $ref: "#/parameters/Size"
      responses:
        "200": { $ref: "#/responses/Jpeg" }
        default: { $ref: "./common.yaml#/responses/Error" }
parameters:
  Size:
    name: size
    in: query
    schema:
      type: string
      enum: [full, thumbnail]
      default: full
responses:
  Jpeg:
    description: The image
    content:
      image/jpeg:
        schema:
          type: string
          format: binary
schemas:
  Photo:
    type: object
    additionalProperties: false
    required: [id, homeId, storageKey, width, height, takenAt]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      storageKey:
        type: string
      width:
        type: integer
      height:
        type: integer
      takenAt: { $ref: "./common.yaml#/schemas/Timestamp" }
