export const addressErrors = {
  addressIncomplete: {
    status: 400,
    code: "address_incomplete",
    message: "address must have a house number, a street, and a ZIP or a city and state that agree",
  },
  addressNotFound: {
    status: 404,
    code: "address_not_found",
    message: "No single public record matches address",
  },
};
