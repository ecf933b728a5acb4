import { Eta } from "eta";
import { Router } from "express";
import { ApiError } from "../../errors/ApiError.js";
import { commonErrors } from "../../errors/commonErrors.js";

const LOOPBACK_ADDRESS = /^(::1$|(::ffff:)?127\.)/;

const INBOX_PAGE = `<!doctype html>
<meta charset="utf-8"><meta http-equiv="refresh" content="5"><title>Homestamp development inbox</title>
<body style="font-family: system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem">
<h1>Development inbox</h1>
<% if (it.messages.length === 0) { %><p>No mail yet. This page reloads by itself.</p><% } %>
<% for (const message of it.messages) { %>
<hr><h2><%= message.subject %></h2><p>To <%= message.to %>, <%= message.date.toLocaleString() %></p>
<p style="white-space: pre-wrap"><%= message.text %></p>
<% } %>`;

/** The inbox holds sign-in codes, so the rest of the network cannot read it. */
function requireLoopback(request, response, next) {
  if (!LOOPBACK_ADDRESS.test(request.socket.remoteAddress)) {
    throw new ApiError(commonErrors.notFound);
  }
  next();
}

export function createMailRoutes({ mailInbox: { messages } }) {
  return Router()
    .get("/dev/mail", requireLoopback, ({ query }, response) => {
      const items = messages.filter(({ to }) => !query.to || to === String(query.to).toLowerCase());
      response.json({ items, nextCursor: null });
    })
    .get("/dev/inbox", requireLoopback, (request, response) => {
      response.send(new Eta().renderString(INBOX_PAGE, { messages }));
    });
}
