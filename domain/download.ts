/** About how many bytes a download has, where that cannot be known exactly before it is written. */
export const EXPECTED_BYTES_HEADER = "Nefes-Expected-Bytes";
