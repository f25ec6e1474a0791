"""One pure function per alarm rule: previous state and input in, new state and transition out."""
