/** The ways in which one language tells a reader to trade. Every pattern takes normalized text. */
export interface OrderPatterns {
  /** Recommendations and imperatives, whoever gives them. */
  orders: RegExp[];
  /** Orders unless a third party is their subject: "you must sell", but not "funds must sell". */
  obligations: RegExp[];
  /** Matches the text before an obligation whose subject is a third party. */
  thirdPartySubject: RegExp;
  /** Matches the text before an order that is only asked about or declined: "I cannot say whether you". */
  refusal: RegExp;
}
