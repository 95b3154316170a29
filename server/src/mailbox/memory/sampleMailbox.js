import MailComposer from "nodemailer/lib/mail-composer";
import { samplePdf, samplePng } from "./sampleFiles.js";
import { SAMPLE_NOTES } from "./sampleNotes.js";

export const SAMPLE_LOGIN = Object.freeze({ email: "robin@sample.test", password: "sample" });

const HOUR_MS = 60 * 60_000;
const ROBIN = `Robin Vale <${SAMPLE_LOGIN.email}>`;
const PRIYA = "Priya Nair <priya@nair.test>";
const JONAS = "Jonas Ekberg <jonas@ekberg.test>";
const CLARA = "Clara Núñez <clara@nunez.test>";

const NEWSLETTER = `<div style="background:#f6f1e7;color:#33291c;padding:24px;font-family:Georgia,serif">
<h1 style="margin:0 0 12px">This week at the bakery</h1>
<p>Rye is back on Fridays, and the <b>cardamom buns</b> now come in boxes of six.</p>
<p><a href="https://cornerbakery.test/order" style="color:#9a4a12">Order for the weekend</a></p></div>`;

const groupThread = () => {
  const turns = [
    [50, PRIYA, "Who is up for the coast path on the 14th? Two days, one lighthouse.", ""],
    [48, JONAS, "Count me in. I can book the hostel.", ""],
    [45, ROBIN, "Me too. I'll look up the trains.", ""],
    [5, CLARA, "Late to this, but yes! Is there room for the dog?", "u"],
  ];
  const ids = turns.map((_, index) => `<coast-walk-${index}@sample.test>`);
  return turns.map(([hoursAgo, from, text, marks], index) => ({
    ...{ hoursAgo, from, text, marks },
    to: [PRIYA, JONAS, CLARA, ROBIN].filter((person) => person !== from),
    subject: index === 0 ? "Coast walk" : "Re: Coast walk",
    messageId: ids[index],
    inReplyTo: ids[index - 1],
    references: ids.slice(0, index),
  }));
};

const sampleMail = () => [
  ...SAMPLE_NOTES.map(([hoursAgo, from, subject, text, marks]) => ({ hoursAgo, from, subject, text, marks })),
  ...groupThread(),
  {
    ...{ hoursAgo: 1.2, from: PRIYA, subject: "The plan, and last year's view", marks: "u" },
    text: "Here is the plan for both days, and a picture to get you out of bed.",
    attachments: [
      { filename: "sunset.png", content: samplePng() },
      { filename: "coast-walk.pdf", content: samplePdf() },
    ],
  },
  { hoursAgo: 9, from: "Corner Bakery <news@cornerbakery.test>", subject: "Rye is back", html: NEWSLETTER },
  {
    hoursAgo: 24,
    from: ROBIN,
    to: "Nadia Rahman <nadia@rahman.test>",
    subject: "Lunch",
    text: "Free on Friday?",
  },
  {
    hoursAgo: 900,
    folder: "Archive",
    from: JONAS,
    subject: "New address",
    text: "We've moved to Mill Lane.",
  },
  {
    hoursAgo: 12,
    folder: "Junk",
    from: "Prize Desk <win@prizes.test>",
    subject: "You won",
    text: "Claim it now.",
  },
];

/** Fills `store` with invented mail, dated back from now, and gives it back. */
export const fillSample = async (store) => {
  const oldestFirst = sampleMail().sort((a, b) => b.hoursAgo - a.hoursAgo);
  for (const { hoursAgo, folder, marks = "", ...fields } of oldestFirst) {
    const date = new Date(Date.now() - hoursAgo * HOUR_MS);
    const raw = await new MailComposer({ to: ROBIN, date, ...fields }).compile().build();
    const flags = [!marks.includes("u") && "\\Seen", marks.includes("s") && "\\Flagged"].filter(Boolean);
    await store.append(folder ?? (fields.from === ROBIN ? "Sent" : "INBOX"), raw, { flags, date });
  }
  return store;
};
