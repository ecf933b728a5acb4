export const shareLinkErrors = {
  notFound: { status: 404, code: "share_link_not_found", message: "No share link has this code" },
  limitReached: {
    status: 409,
    code: "share_link_limit_reached",
    message: "The home has 50 active share links, which is the limit",
  },
  expired: { status: 410, code: "share_link_expired", message: "This link has expired" },
};
