/* Text fields draw their own focus border, as they do on a phone. */
input:focus,
textarea:focus {
  outline: none;
}
