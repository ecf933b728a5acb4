import { createClient } from "./client";
import { createEntryService } from "./entryService";
import { createHomeService } from "./homeService";
import { createPhotoService } from "./photoService";
import { createSessionService } from "./sessionService";
import { createSystemService } from "./systemService";
import { createTaskService } from "./taskService";

/** @param {Parameters<typeof createClient>[0]} clientOptions */
export function createApi(clientOptions) {
  const client = createClient(clientOptions);
  return {
    client,
    entries: createEntryService(client),
    homes: createHomeService(client),
    photos: createPhotoService(client),
    session: createSessionService(client),
    systems: createSystemService(client),
    tasks: createTaskService(client),
  };
}
