import { dropDatabase } from "../../database/administration.js";

export default function dropTemplateDatabase() {
  return dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
