import { LIMITS } from "@homestamp/domain/limits";

export const importErrors = {
  fileTooLarge: {
    status: 413,
    code: "import_file_too_large",
    message: `file must be at most ${LIMITS.importBytes} bytes`,
  },
  tooManyRows: {
    status: 413,
    code: "import_too_many_rows",
    message: `file must have at most ${LIMITS.importRows} rows`,
  },
  notUtf8: {
    status: 400,
    code: "import_not_utf8",
    message: 'file is not UTF-8 text; save it from the spreadsheet as "CSV UTF-8"',
  },
  unclosedQuote: {
    status: 400,
    code: "import_unclosed_quote",
    message: "A quoted cell has no closing quotation mark",
  },
  noRows: {
    status: 400,
    code: "import_no_rows",
    message: "file must have a row with a date and at least one other column",
  },
  columnsRequired: {
    status: 400,
    code: "import_columns_required",
    message: "The columns could not be identified",
  },
  dateOrderRequired: {
    status: 400,
    code: "import_date_order_required",
    message: "The dates can be read in more than one order; set dateOrder",
  },
  invalidRows: {
    status: 400,
    code: "import_invalid_rows",
    message: "Some rows are invalid",
  },
};
