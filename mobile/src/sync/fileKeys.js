/** Where files are kept. Of a file's own name only a plain extension is used, which viewers and share sheets go by. */
const extensionOf = (fileName) => /\.[a-z0-9]{1,10}$/i.exec(fileName)?.[0].toLowerCase() ?? "";

const stemOf = ({ messageId, partId, sizeBytes }) =>
  `${messageId}-${partId}-${sizeBytes}`.replace(/[^\w-]/g, "_");

export const fileKeys = {
  account: (accountId) => accountId,
  attachment: (accountId, attachment) =>
    `${accountId}/${stemOf(attachment)}${extensionOf(attachment.fileName)}`,
  thumbnail: (accountId, attachment) => `${accountId}/thumbnails/${stemOf(attachment)}.jpg`,
  draft: (draftId) => `outbox/${draftId}`,
  draftFile: (draftId, attachmentId) => `outbox/${draftId}/${attachmentId}`,
};
