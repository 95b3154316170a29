/** Runs `work` as another mail client that has the folder open. `folder` is a role or a path. */
export const elsewhere = async (user, folder, work) => {
  const client = await user.client();
  try {
    await client.mailboxOpen(user.folders?.[folder] ?? folder);
    return await work(client);
  } finally {
    await client.logout();
  }
};

/** What the server holds in a folder, `\Deleted` mail included. */
export const onServer = (user, folder) =>
  elsewhere(user, folder, async (client) => {
    const rows = client.mailbox.exists
      ? await client.fetchAll("1:*", { envelope: true, flags: true, source: true })
      : [];
    return rows.map(({ envelope, flags, source }) => ({
      ...envelope,
      flags,
      source: String(source),
      bytes: source,
    }));
  });
