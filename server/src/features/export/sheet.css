@page {
  margin: 18mm;
  @bottom-center {
    content: counter(page);
    font: 9pt sans-serif;
  }
}
body {
  max-width: 174mm;
  margin: auto;
  color: #10242b;
  background: #fff;
  font:
    11pt/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
@media screen {
  body {
    padding: 20px;
  }
}
h1 {
  margin: 0;
  font-size: 22pt;
}
header {
  padding-bottom: 8pt;
  border-bottom: 2pt solid #006b7d;
}
header.back {
  margin-top: 24pt;
  break-before: page;
}
small {
  color: #51666e;
}
article {
  display: grid;
  grid-template-columns: 30pt minmax(0, 1fr);
  align-items: start;
  padding: 10pt 0;
  border-bottom: 0.5pt solid #b9c7cc;
}
article.question,
.parts > .labelled {
  break-inside: avoid;
}
.parts > .labelled {
  margin-bottom: 4pt;
}
article.question {
  padding-bottom: 22mm;
}
h2 {
  margin: 0;
  color: #006b7d;
  font-size: inherit;
}
p,
pre {
  margin: 0 0 4pt;
  white-space: pre-wrap;
}
.heading,
tr:first-child {
  font-weight: 600;
}
img {
  display: block;
  max-width: 100%;
  max-height: 100mm;
  margin-bottom: 6pt;
}
table {
  border-collapse: collapse;
}
td {
  padding: 2pt 6pt;
  border: 0.5pt solid #b9c7cc;
}
.labelled {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 6pt;
  align-items: baseline;
}
.parts > .labelled > span {
  width: 44pt;
  color: #51666e;
  font-size: 9pt;
  font-weight: 600;
}
.math > span {
  display: inline-block;
  max-width: 100%;
}
.math svg {
  display: block;
  width: 100%;
  height: auto;
  overflow: visible;
}
.math.display {
  display: block;
  margin: 4pt 0 6pt;
  text-align: center;
}
