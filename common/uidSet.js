/** Sets of UIDs in IMAP's range notation, such as "1:3,7". */

/** `uids` must ascend. */
export const packUids = (uids) => {
  const ranges = [];
  for (let start = 0; start < uids.length;) {
    let end = start;
    while (uids[end + 1] === uids[end] + 1) end += 1;
    ranges.push(end === start ? `${uids[start]}` : `${uids[start]}:${uids[end]}`);
    start = end + 1;
  }
  return ranges.join(",");
};

export const unpackUids = (text) => {
  const uids = [];
  for (const range of text ? text.split(",") : []) {
    const [first, last = first] = range.split(":").map(Number);
    for (let uid = first; uid <= last; uid += 1) uids.push(uid);
  }
  return uids;
};
