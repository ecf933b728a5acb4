import { normalizeShareCode } from "@homestamp/domain/shareCode";
import { requireRow } from "../services/homes/homeAccess.js";
import { openPassport } from "../services/passport/loadPassport.js";
import {
  hasProblemPage,
  pageAssets,
  renderCodePage,
  renderPassportPage,
  renderProblemPage,
} from "../views/passport/page/renderPage.js";

export function createPassportPageController(dependencies) {
  return {
    getCodePage({ query }, response) {
      const code = normalizeShareCode(query.code ?? "");
      if (code) response.redirect(`/passport/${code}`);
      else response.send(renderCodePage());
    },

    async getPassportPage({ shareLink }, response) {
      response.send(await renderPassportPage(await openPassport(dependencies, shareLink)));
    },

    sendProblemPage(error, { params }, response, next) {
      if (!hasProblemPage(error.status)) return next(error);
      return response.status(error.status).send(renderProblemPage(error.status, params.code));
    },

    getPageAsset({ params }, response) {
      const filePath = requireRow(pageAssets.get(params.fileName));
      // The server may be installed below a directory whose name starts with a dot.
      response
        .set("Cache-Control", "public, max-age=3600")
        .sendFile(filePath, { dotfiles: "allow" });
    },
  };
}
