import { mapLines, reply } from "./wire.js";

const wantsId = (command, session, next) => {
  if (command.name === "ID" && session.email) session.isIdentified = true;
  if (/^(SELECT|EXAMINE)$/.test(command.name) && !session.isIdentified) {
    return reply(`NO ${command.name} Unsafe Login. Please contact kefu@188.com for help`);
  }
  return next();
};

const omitsCounts = async (_command, _session, next) =>
  mapLines(await next(), (line) =>
    line.startsWith("* OK [UIDNEXT") ? [] : line.replace(/^(\* STATUS .*)\(.*\)$/, "$1()"),
  );

/** 163.com, with its folders known by name alone. */
export const netease = () => ({
  greeting: "Coremail System IMap Server Ready",
  capabilities: () => "IMAP4rev1 ID LITERAL+ UIDPLUS",
  loginRefusal: "NO LOGIN Login error or password error",
  dovecot: { specialUse: false },
  folders: { sent: "已发送", drafts: "草稿箱", trash: "已删除", spam: "垃圾邮件", archive: "归档" },
  gates: [wantsId],
  quirks: [omitsCounts],
});
