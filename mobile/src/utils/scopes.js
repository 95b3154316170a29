export const isInScope = (account, scope) => !scope.accountId || scope.accountId === account.id;

export const scopeKey = ({ inboxes, accountId, folderId }) => JSON.stringify([inboxes, accountId, folderId]);
