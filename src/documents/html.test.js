import { html } from "./html";

describe("html", () => {
  test("escapes markup in interpolated text", () => {
    expect(String(html`<p>${"Beds <3 ft & edging"}</p>`)).toBe("<p>Beds &lt;3 ft &amp; edging</p>");
  });

  test("escapes quotes, so a value cannot end an attribute", () => {
    expect(String(html`<img alt="${`12' 6" wall`}" />`)).toBe('<img alt="12&#39; 6&quot; wall" />');
  });

  test("does not escape a nested fragment twice", () => {
    expect(String(html`<p>${html`<b>${"&"}</b>`}</p>`)).toBe("<p><b>&amp;</b></p>");
  });

  test("concatenates and escapes the items of an array", () => {
    expect(String(html`${["<", html`<br />`]}`)).toBe("&lt;<br />");
  });

  test("omits null, undefined and false, but prints zero", () => {
    expect(String(html`${null}${undefined}${false}${0}`)).toBe("0");
  });
});
