import { LIMITS } from "../../../common/limits.js";
import { embeddedIds, makeSnippet, partText } from "../mailbox/parse/snippet.js";
import { isHtml, readStructure } from "../mailbox/parse/structure.js";

/** How much of a part is fetched at each try. Most text needs the first; a long style block needs more. */
const SNIPPET_SIZES = [1024, 16 * 1024, 256 * 1024];
const IMAGE_SEARCH_SIZES = [16 * 1024, LIMITS.bodyBytes];
const PARTS_TRIED = 3;

/** What is known of one message, and the reads `{ part, sizes }` that are still to make. */
const startDetail = (uid, bodyStructure) => {
  const { texts, htmls, images, files } = readStructure(bodyStructure);
  const reads = (parts, sizes) =>
    parts.filter((part) => part.encodedBytes > 0).map((part) => ({ part, sizes }));
  // Plain text is cheaper, unless it is no alternative but a part beside the HTML, such as a list's footer.
  const isFooterOnly = htmls.includes(texts[0]);
  const doubtful = images.filter((image) => files.includes(image));
  return {
    uid,
    files,
    doubtful,
    snippet: "",
    snippetReads: reads([...new Set(isFooterOnly ? htmls : [...texts, ...htmls])], SNIPPET_SIZES).slice(
      0,
      PARTS_TRIED,
    ),
    imageReads: doubtful.length > 0 ? reads(htmls.filter(isHtml), IMAGE_SEARCH_SIZES) : [],
  };
};

/** Takes in the first bytes of the section that `reads[0]` wants; `use(text)` says whether that was enough. */
const advance = (reads, { bytes, maxLength }, use) => {
  const [read] = reads;
  const isWhole = !bytes || bytes.length < maxLength;
  read.sizes = isWhole ? [] : read.sizes.filter((size) => size > maxLength);
  const isDone = bytes && use(read.part, partText(read.part, bytes, isWhole), read.sizes.length === 0);
  if (isDone) reads.length = 0;
  else if (read.sizes.length === 0) reads.shift();
};

const absorb = (detail, isSection, slice) => {
  if (detail.snippetReads[0] && isSection(detail.snippetReads[0].part)) {
    advance(detail.snippetReads, slice, (part, text, isLastTry) => {
      const { snippet, isSettled } = makeSnippet(part, text.slice(0, SNIPPET_SIZES.at(-1)));
      detail.snippet = snippet;
      return isSettled || (isLastTry && snippet !== "");
    });
  }
  if (detail.imageReads[0] && isSection(detail.imageReads[0].part)) {
    advance(detail.imageReads, slice, (_, html) => {
      const ids = new Set(embeddedIds(html));
      const embedded = detail.doubtful.filter((image) => ids.has(image.contentId.toLowerCase()));
      detail.files = detail.files.filter((file) => !embedded.includes(file));
      return !detail.doubtful.some((image) => detail.files.includes(image));
    });
  }
};

/** The next read of every message, grouped so that each group is one FETCH. */
const nextReads = (details) => {
  const groups = new Map();
  for (const detail of details) {
    const read = detail.snippetReads[0] ?? detail.imageReads[0];
    if (!read) continue;
    const [section, maxLength] = [read.part.section, read.sizes[0]];
    const key = `${section} ${maxLength}`;
    if (!groups.has(key)) groups.set(key, { section, maxLength, waiting: new Map() });
    groups.get(key).waiting.set(detail.uid, detail);
  }
  return [...groups.values()];
};

const readGroup = async (mailbox, place, { section, maxLength, waiting }) => {
  const onRow = ({ uid, bytes }) => {
    absorb(waiting.get(uid), (part) => part.section === section, { bytes, maxLength });
    waiting.delete(uid);
  };
  await mailbox.readSections({ ...place, uids: [...waiting.keys()], section, maxLength, onRow });
  // Yandex sometimes leaves a section out. Such a message moves on to its next part.
  [...waiting.keys()].forEach((uid) => onRow({ uid }));
};

const toAnswer = ({ uid, snippet, files }) => {
  const attachments = files.map(({ partId, fileName, mimeType, sizeBytes }) => ({
    partId,
    fileName,
    mimeType,
    sizeBytes,
  }));
  return { uid, snippet, ...(attachments.length > 0 && { attachments }) };
};

/** Answers `POST /details`. Part 1 comes with the structure, since that is where most mail has its text. */
export const readDetails = async (mailbox, { uids, ...place }) => {
  const found = new Map();
  const maxLength = SNIPPET_SIZES[0];
  const onRow = ({ uid, bodyStructure, bytes }) => {
    found.set(uid, startDetail(uid, bodyStructure));
    if (bytes?.length) absorb(found.get(uid), (part) => part.partId === "1", { bytes, maxLength });
  };
  await mailbox.readStructures({ ...place, uids, maxLength, onRow });

  const unread = uids.filter((uid) => !found.has(uid));
  if (unread.length > 0)
    (await mailbox.findLive({ ...place, uids: unread })).forEach((uid) => onRow({ uid }));

  const details = uids.filter((uid) => found.has(uid)).map((uid) => found.get(uid));
  for (let groups = nextReads(details); groups.length > 0; groups = nextReads(details)) {
    await Promise.all(groups.map((group) => readGroup(mailbox, place, group)));
  }
  return details.map(toAnswer);
};
