export function getPhotoKey({ homeId, id }) {
  return `${homeId}/${id}`;
}

export function getThumbnailKey(photo) {
  return `${getPhotoKey(photo)}-thumbnail`;
}
