import assert from "node:assert/strict";
import { test } from "node:test";
import { forwardSubject, replySubject, subjectRoot } from "../../mobile/src/mail/subjects.js";

test("reply and forward prefixes are cut, localised and repeated ones too", () => {
  const prefixes = [
    "Re: ",
    "RE:",
    "re : ",
    "Re[2]: ",
    "Re(3): ",
    "SV: Re: ",
    "AW: WG: ",
    "Fwd: FW: ",
    "Antw: ",
    "Odp: ",
  ];
  for (const prefix of [
    ...prefixes,
    "回复：",
    "答复: 转发: ",
    "Отв: ",
    "ΑΠ: ",
    "TR : ",
    "RIF: ",
    "YNT: ",
    "İLT: ",
    "VÁ: ",
  ]) {
    assert.equal(subjectRoot(`${prefix}Hyttetur`), "Hyttetur", prefix);
  }
});

test("nothing else is cut from a subject", () => {
  for (const subject of [
    "Bug: crash",
    "[team] Plan",
    "Report: May",
    "Ref: 1234",
    "Plan Re: lunch",
    "Remember",
  ]) {
    assert.equal(subjectRoot(subject), subject);
  }
});

test("a reply or forward gets its prefix once", () => {
  assert.equal(replySubject("Plan"), "Re: Plan");
  assert.equal(replySubject("AW: RE: Plan"), "Re: Plan");
  assert.equal(replySubject("Fwd: Plan"), "Re: Fwd: Plan");
  assert.equal(replySubject(""), "Re:");
  assert.equal(forwardSubject("FW: Re: Plan"), "Fwd: Re: Plan");
});
