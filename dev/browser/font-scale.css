[data-font-scale] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}
