export const photoErrors = {
  notJpeg: { status: 400, code: "photo_not_jpeg", message: "file is not a complete JPEG image" },
  notFound: { status: 404, code: "photo_not_found", message: "The photo does not exist" },
  damaged: {
    status: 404,
    code: "photo_damaged",
    message: "The stored photo is missing or does not match its digest",
  },
  tooManyPixels: {
    status: 413,
    code: "photo_too_many_pixels",
    message: "file exceeds 50 megapixels",
  },
};
