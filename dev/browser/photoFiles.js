async function fetchBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

function readAsDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps queued photos in localStorage, which holds about 5 MB. */
export const photoFiles = {
  async save(sourceUri, photoId) {
    const relativePath = `photos/${photoId}.jpg`;
    localStorage.setItem(relativePath, await readAsDataUrl(await fetchBlob(sourceUri)));
    return relativePath;
  },
  getUri: (relativePath) => localStorage.getItem(relativePath),
  exists: (relativePath) => localStorage.getItem(relativePath) !== null,
  getUploadPart: fetchBlob,
  remove: async (relativePath) => localStorage.removeItem(relativePath),
};
