const CARDINALS = "ONE TWO THREE FOUR FIVE SIX SEVEN EIGHT NINE TEN".split(" ");

const ORDINALS = `FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH
  TENTH ELEVENTH TWELFTH THIRTEENTH FOURTEENTH FIFTEENTH SIXTEENTH SEVENTEENTH
  EIGHTEENTH NINETEENTH`.split(/\s+/);

const TENS = "TWENTY THIRTY FORTY FIFTY SIXTY SEVENTY EIGHTY NINETY".split(" ");

function pairWithDigits(words, firstNumber) {
  return words.map((word, index) => [word, String(firstNumber + index)]);
}

/** "FIVE" gives "5", up to ten. */
export const DIGITS_BY_CARDINAL = new Map(pairWithDigits(CARDINALS, 1));

/** "FIFTH" gives "5", "TWENTIETH" "20" and "TWENTYFIRST" "21", up to 99. */
export const DIGITS_BY_ORDINAL = new Map([
  ...pairWithDigits(ORDINALS, 1),
  ...TENS.flatMap((tensWord, index) => {
    const compounds = ORDINALS.slice(0, 9).map((ordinal) => tensWord + ordinal);
    return pairWithDigits([tensWord.replace(/Y$/, "IETH"), ...compounds], (index + 2) * 10);
  }),
]);

export const LEADING_ZEROS = /^0+(?=\d)/;

/** "5TH", with the number as its group. */
export const NUMERIC_ORDINAL = /^(\d+)(?:ST|ND|RD|TH)$/;
