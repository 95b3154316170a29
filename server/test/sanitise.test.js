import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { plainTextOf, sanitisedHtmlOf } from "../src/services/content/html.js";

const clean = (html, embedded = []) => sanitisedHtmlOf([html], new Map(embedded));
const FAR = "https://far.test/x";

const IMAGES = [
  `<img src="${FAR}">`,
  `<IMG SRC=" HTTPS://far.test/x">`,
  `<img src="//far.test/x">`,
  `<img src="ht&#9;tps://far.test/x">`,
  `<table background="${FAR}"><tr><td>a</td></tr></table>`,
  `<p style="background:#000 URL( '${FAR}' )">a</p>`,
  `<p style="list-style-image:url(${FAR})">a</p>`,
  `<style>@media screen{p{background-image:url("${FAR}")}}</style>`,
];

const NEVER = [
  `<img srcset="${FAR} 2x" lowsrc="${FAR}" dynsrc="${FAR}" onerror="fetch('${FAR}')">`,
  `<img src="/far.test"><img src="file:///far.test"><image src="${FAR}">`,
  `<picture><source srcset="${FAR}"></picture><video poster="${FAR}" src="${FAR}"><track src="${FAR}"></video>`,
  `<audio src="${FAR}"></audio><iframe src="${FAR}" srcdoc="<img src=${FAR}>"></iframe><frame src="${FAR}">`,
  `<object data="${FAR}"></object><embed src="${FAR}"><input type="image" src="${FAR}"><form action="${FAR}"></form>`,
  `<svg><image href="${FAR}"/><use xlink:href="${FAR}"/><script href="${FAR}"/></svg>`,
  `<link rel="stylesheet" href="${FAR}"><base href="${FAR}"><meta http-equiv="refresh" content="0;url=${FAR}">`,
  `<script src="${FAR}">fetch("${FAR}")</script><a ping="${FAR}" href="javascript:fetch('${FAR}')">a</a>`,
  `<!--[if mso]><v:fill src="${FAR}"/><![endif]--><template><img src="${FAR}"></template>`,
  `<style>@import "${FAR}";@import url(${FAR});@font-face{font-family:a;src:url(${FAR})}</style>`,
  `<style>p{cursor:url(${FAR}),auto;content:url(${FAR});border-image:url(${FAR});mask:url(${FAR});filter:url(${FAR})}</style>`,
  `<style>p{background:image-set("${FAR}" 1x);--a:url(${FAR});background:var(--a)}</style>`,
  `<p style="background:u\\72l(${FAR});b\\61 ckground:url(${FAR});background:\\75rl(${FAR})">a</p>`,
  `<style>p{font-family:"a\n;background:url(${FAR});"}</style>`,
  `<style>p[a="}b{background:url(${FAR})}"]{color:red}</style>`,
  `<style media="all{p{background:url(${FAR})}}">p{color:red}</style>`,
  `<svg><style>p{font-family:"&lt;/style&gt;&lt;img src=${FAR}&gt;"}</style></svg>`,
  `<img src="data:image/svg+xml,<svg><image href='${FAR}'/></svg>">`,
];

test("a remote image is kept only in the version with images", async () => {
  for (const html of IMAGES) {
    const result = await clean(html);
    assert.doesNotMatch(result.html, /far\.test/, html);
    assert.ok(result.htmlWithImages.includes(FAR), html);
  }
});

test("nothing else remote or active is kept in either version", async () => {
  for (const html of NEVER) {
    const result = await clean(`${html}<img src="https://near.test/">`);
    assert.doesNotMatch(result.html + result.htmlWithImages, /far\.test|script|fetch/i, html);
  }
});

test("no mix of CSS fragments yields a remote reference or leaves the style sheet", async () => {
  const piece = fc.constantFrom(
    ..."p { } ; : ( ) ' \" \\ /* */ @media @import , < >".split(" "),
    " ",
    "\n",
    "url",
    "url(",
    "background:",
    "font-family:",
    "color:red",
    FAR,
    `url(${FAR})`,
  );
  const property = fc.asyncProperty(fc.array(piece, { maxLength: 30, size: "max" }), async (pieces) => {
    const result = await clean(`<style>p{${pieces.join("")}}</style>`);
    const css = result.html.replace(/^<style>(.*)<\/style>$/s, "$1");
    assert.doesNotMatch(css, /url\(|far\.test\/|@import|[<\\]/i);
  });
  await fc.assert(property, { seed: 7, numRuns: 3000 });
});

test("an image's URL cannot end the CSS string that holds it", async () => {
  const { htmlWithImages } = await clean(`<style>p{background:url("${FAR}#');}a{b:(")}</style>`);
  assert.equal(htmlWithImages, `<style>p{background:url('${FAR}#%27%29%3b%7da%7bb:%28')}</style>`);
});

test("a newsletter keeps its layout, type and colours", async () => {
  const { html, hasOwnColours, htmlWithImages } = await clean(
    `<html><head><title>Hidden</title><style><!-- .a > td:not(.b){PADDING: 0 4px !important; mso-x: 1}
      @media only screen and (max-width:600px){.a{width:100%}}
      @media (prefers-color-scheme: dark){.a{color:#fff}} --></style></head>
      <body bgcolor="#eee"><table class="a" width="600" cellpadding="2"><tr><td nowrap align="center"
      style='font:14px/1.5 "Open Sans",宋体; oops; color:rgba(0,0,0,.5);position:fixed'>Hi &amp; <b>bye</b></td></tr></table></body></html>`,
  );
  assert.equal(
    html.replace(/>\s+</g, "><"),
    "<style>.a > td:not(.b){padding:0 4px !important}@media only screen and (max-width:600px){.a{width:100%}}</style>" +
      '<div bgcolor="#eee" style="background-color:#eee"><table class="a" width="600" cellpadding="2"><tr>' +
      `<td nowrap align="center" style="font:14px / 1.5 'Open Sans',宋体;color:rgba(0,0,0,.5)">Hi &amp; <b>bye</b></td></tr></table></div>`,
  );
  assert.deepEqual([hasOwnColours, htmlWithImages], [true, null]);
  assert.equal((await clean('<p style="margin:0">Plain</p>')).hasOwnColours, false);
});

test("a blocked background leaves the colour behind it", async () => {
  assert.equal(
    (await clean(`<p style="background:#000 url(${FAR})">a</p>`)).html,
    '<p style="background:#000 none">a</p>',
  );
});

test("links open outside, and only for the web, mail and phone", async () => {
  const hrefOf = async (href) => /href="(.*?)"/.exec((await clean(`<a href="${href}">a</a>`)).html)?.[1];
  for (const href of [FAR, "http://far.test/", "mailto:ada@one.test", "tel:+4612"])
    assert.equal(await hrefOf(href), href);
  for (const href of [
    " JaVa&#10;Script:x",
    "data:text/html,x",
    "file:///x",
    "intent://x",
    "/sessions",
    "cid:a",
  ]) {
    assert.equal(await hrefOf(href), undefined);
  }
  assert.equal(
    (await clean(`<a href="${FAR}" target="_top" rel="opener">a</a>`)).html,
    `<a href="${FAR}" target="_blank" rel="noopener noreferrer">a</a>`,
  );
});

test("a cid is matched however it is spelt", async () => {
  const { html } = await clean('<img src="CID:Logo%40One.test"><img src="cid:other" alt="Gone">', [
    ["logo@one.test", "here"],
  ]);
  assert.equal(html, '<img src="here" /><img alt="Gone" />');
});

test("a huge run of broken CSS is dropped, and the message is kept", async () => {
  assert.equal((await clean(`<style>a{${"a:b ".repeat(50_000)}}</style><p>Hello</p>`)).html, "<p>Hello</p>");
});

test("messages cleaned at the same time each get their own result", async () => {
  const htmls = Array.from({ length: 20 }, (_, index) => `<p>${index}</p>`.repeat(20 - index));
  assert.deepEqual(
    (await Promise.all(htmls.map((html) => clean(html)))).map(({ html }) => html),
    htmls,
  );
});

test("HTML nested past the limit is not laid out, but its words are kept", async () => {
  const deep = `<style>p{}</style>${"<div>".repeat(200_000)}Deep &amp; down`;
  assert.equal(await clean(deep), null);
  assert.equal(await plainTextOf([deep]), "Deep & down");
});
