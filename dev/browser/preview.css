/* As on a phone, text fields draw their own focus border and a sheet opens without one. */
input:focus,
textarea:focus,
[aria-modal] :focus {
  outline: none;
}

/* A phone takes the weight of fallback glyphs from the font file. A browser would draw them regular. */
@font-face {
  font-family: Inter_600SemiBold;
  src: local('NotoSansCJKsc-Bold'), local('PingFangSC-Semibold'), local('Microsoft YaHei Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
