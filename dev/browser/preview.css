/* As on a phone, text fields draw their own focus border and a sheet opens without one. */
input:focus,
textarea:focus,
[aria-modal] :focus {
  outline: none;
}
