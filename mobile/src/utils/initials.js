const FIRST_LETTERS = /(?<![\p{L}\p{M}\p{N}'’])[\p{L}\p{N}]/gu;

/** Up to two letters for a name or an address, leaving out the domain and any remark in brackets. */
export const initials = (name) => {
  const core = (name ?? "").replace(/(?<=\S)@.*|(?<=\S)\s*[([].*/, "");
  const letters = core.match(FIRST_LETTERS) ?? ["?"];
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters[0]).toUpperCase();
};
