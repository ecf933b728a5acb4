export function renderCodeMail(code) {
  return {
    subject: `${code} is your Homestamp code`,
    text: `Your Homestamp code is ${code}.

Enter it in the app within 10 minutes. If you didn't ask for it, you can ignore this message.`,
  };
}

export function renderClaimMail({ address, claimantEmail }) {
  return {
    subject: "Someone is asking for your home's record",
    text: `${claimantEmail} says they now own ${address} and is asking for its Homestamp record.

If you sold them the home, open Homestamp, go to Passport and choose "Hand over the record".

If you didn't, there is nothing to do. They can't see any of your record or your e-mail address.`,
  };
}
