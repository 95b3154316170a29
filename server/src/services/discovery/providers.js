import { ERROR_CODES } from "../../../../common/errorCodes.js";

const words = (text) => text.trim().split(/\s+/);
const under = (name, endings) => words(endings).map((ending) => `${name}.${ending}`);

const ssl = (host, port) => ({ host, port, security: "ssl" });
const starttls = (host, port) => ({ host, port, security: "starttls" });
const sslPair = (imapHost, smtpHost) => ({ imap: ssl(imapHost, 993), smtp: ssl(smtpHost, 465) });
const usualPair = (domain) => sslPair(`imap.${domain}`, `smtp.${domain}`);

const appPassword = (name) =>
  `${name} needs an app password, not your usual one. Create one in your account's security settings.`;
const switchOn = (name, secret) => `Switch on IMAP in ${name}'s mail settings first. ${secret}`;
const WITH_TWO_STEP = "With two-step verification, use an app password.";

const microsoft = { notice: `${ERROR_CODES.microsoft_no_passwords[1]}.`, unsupported: true };

const zoho = ([region, ...others]) => {
  const common = { name: "Zoho Mail", notice: switchOn("Zoho", WITH_TWO_STEP) };
  return [
    { ...common, domains: [region, ...others], ...usualPair(region) },
    { ...common, domains: [], mx: [region], ...sslPair(`imappro.${region}`, `smtppro.${region}`) },
  ];
};

const netEase = (domain) => ({
  name: "NetEase Mail",
  domains: [domain],
  ...usualPair(domain),
  notice: switchOn("NetEase", "Use the authorisation code that it gives you as the password."),
});

/**
 * `domains` are the provider's own. `mx` are the domains of its mail exchangers, which reveal a customer's domain.
 * `localPart` says that the username is the address without its domain.
 */
export const PROVIDERS = [
  {
    name: "Gmail",
    domains: ["gmail.com", "googlemail.com"],
    mx: ["google.com", "googlemail.com"],
    ...usualPair("gmail.com"),
    notice:
      "Gmail needs an app password, not your usual one. Turn on 2-Step Verification in your Google Account, then create one there.",
  },
  {
    name: "Outlook.com",
    domains: [
      ...under(
        "outlook",
        "com at be cl co.id co.il co.nz co.th com.ar com.au com.br com.gr com.tr com.vn cz de dk es fr hu ie in it jp kr lv my ph pt sa sg sk",
      ),
      ...under(
        "hotmail",
        "com be ca cl co.il co.jp co.nz co.th co.uk co.za com.ar com.au com.br com.tr cz de dk es fi fr gr hu it nl no se",
      ),
      ...under(
        "live",
        "com at be ca cl cn co.uk co.za com.ar com.au com.mx com.pt de dk fi fr ie in it jp nl no ru se",
      ),
      ...words("msn.com windowslive.com"),
    ],
    mx: ["olc.protection.outlook.com", "hotmail.com"],
    imap: ssl("outlook.office365.com", 993),
    smtp: starttls("smtp-mail.outlook.com", 587),
    ...microsoft,
  },
  {
    name: "Microsoft 365",
    domains: [],
    parentDomains: ["onmicrosoft.com"],
    mx: ["outlook.com", "mx.microsoft", "office365.us"],
    imap: ssl("outlook.office365.com", 993),
    smtp: starttls("smtp.office365.com", 587),
    ...microsoft,
  },
  {
    name: "Yahoo Mail",
    domains: [
      ...under(
        "yahoo",
        "com ca co.id co.in co.nz co.uk com.ar com.au com.br com.hk com.mx com.ph com.sg com.tw de dk es fr gr ie in it no se",
      ),
      ...words("ymail.com rocketmail.com myyahoo.com cox.net"),
    ],
    mx: ["am0.yahoodns.net"],
    ...usualPair("mail.yahoo.com"),
    notice: appPassword("Yahoo"),
  },
  { name: "Yahoo! Japan", domains: ["yahoo.co.jp"], ...usualPair("mail.yahoo.co.jp"), localPart: true },
  {
    name: "AOL Mail",
    domains: [
      ...under("aol", "com co.uk com.au de es fr it"),
      ...words("aim.com netscape.net compuserve.com cs.com"),
    ],
    mx: ["mx-aol.mail.gm0.yahoodns.net"],
    ...usualPair("aol.com"),
    notice: appPassword("AOL"),
  },
  {
    name: "iCloud Mail",
    domains: words("icloud.com me.com mac.com"),
    mx: ["mail.icloud.com"],
    imap: ssl("imap.mail.me.com", 993),
    smtp: starttls("smtp.mail.me.com", 587),
    localPart: true,
    notice: `${appPassword("iCloud")} The username is that of your main iCloud address, never an alias.`,
  },
  {
    name: "Fastmail",
    domains: under("fastmail", "com fm net org co.uk com.au de fr us"),
    mx: ["messagingengine.com"],
    ...usualPair("fastmail.com"),
    notice: `${appPassword("Fastmail")} Sign in with your login address, not an alias. The Basic plan has no IMAP.`,
  },
  ...["com", "eu", "in", "jp", "com.au"].flatMap((ending) => zoho([`zoho.${ending}`, `zohomail.${ending}`])),
  ...zoho(["zohocloud.ca"]),
  {
    name: "GMX",
    domains: under("gmx", "net de at ch eu org biz info"),
    mx: ["emig.gmx.net"],
    ...sslPair("imap.gmx.net", "mail.gmx.net"),
    notice: switchOn("GMX", WITH_TWO_STEP),
  },
  {
    name: "GMX",
    domains: under("gmx", "com us co.uk fr es it"),
    ...sslPair("imap.gmx.com", "mail.gmx.com"),
    notice: switchOn("GMX", WITH_TWO_STEP),
  },
  {
    name: "WEB.DE",
    domains: ["web.de"],
    imap: ssl("imap.web.de", 993),
    smtp: starttls("smtp.web.de", 587),
    localPart: true,
    notice: switchOn("WEB.DE", WITH_TWO_STEP),
  },
  {
    name: "Yandex Mail",
    domains: [...under("yandex", "ru com by kz ua net"), ...words("ya.ru narod.ru")],
    mx: ["yandex.net", "yandex.ru"],
    ...usualPair("yandex.com"),
    notice: switchOn("Yandex", "It may also need an app password."),
  },
  {
    name: "Mail.ru",
    domains: words("mail.ru inbox.ru list.ru bk.ru internet.ru"),
    mx: ["mail.ru"],
    ...usualPair("mail.ru"),
    notice: appPassword("Mail.ru"),
  },
  {
    name: "QQ Mail",
    domains: ["qq.com", "foxmail.com"],
    ...usualPair("qq.com"),
    notice: switchOn("QQ", "Use the code that it gives you as the password."),
  },
  ...words("163.com 126.com yeah.net").map(netEase),
  {
    name: "Proton Mail",
    domains: words("proton.me protonmail.com protonmail.ch pm.me"),
    mx: ["protonmail.ch"],
    imap: starttls("127.0.0.1", 1143),
    smtp: starttls("127.0.0.1", 1025),
    notice:
      "Proton Mail needs Proton Bridge running on the same machine as the backend, with 127.0.0.1 in MAIL_ALLOW_HOSTS. Use the password that Bridge shows.",
  },
];
