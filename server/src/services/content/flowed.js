/** Joins the soft line breaks of format=flowed (RFC 3676), within each level of quoting. */
export const unflow = (text, { delSp }) => {
  const lines = [];
  let openQuote = null;

  for (const line of text.split("\n")) {
    const [quote] = /^>*/.exec(line);
    const content = line.slice(quote.length).replace(/^ /, "");
    const isSignatureMark = content === "-- ";
    const flows = content.endsWith(" ") && !isSignatureMark;
    const kept = flows && delSp ? content.slice(0, -1) : content;

    if (openQuote === quote && !isSignatureMark) lines[lines.length - 1] += kept;
    else lines.push(quote && kept ? `${quote} ${kept}` : quote + kept);
    openQuote = flows ? quote : null;
  }
  return lines.join("\n");
};
