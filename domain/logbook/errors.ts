export const logbookErrors = {
  import_too_large: [413, "A file can be 25 MB at most, and a ZIP can unpack to no more. Split it."],
  import_too_long: [413, "A file can hold 10,000 dives and 100,000 rows at most. Split it."],
  import_too_faulty: [422, "More than 2,000 rows have a problem, so no dive is taken. Fix them first."],
  import_damaged: [422, "The file is cut off or damaged. Save or export it again."],
  import_not_utf8: [
    422,
    'This is neither a FIT or ZIP file nor UTF-8 text. Save a spreadsheet as "CSV UTF-8".',
  ],
  import_no_watch_files: [422, 'The file holds no FIT files. Save a spreadsheet as "CSV UTF-8".'],
  import_missing_columns: [422, "The file needs a header row with columns for the date, duration and depth."],
  import_doubled_column: [422, "Two columns mean the same. Remove or rename one."],
  import_not_a_dive: [422, "The watch recorded another sport, not a dive."],
  import_no_depth: [422, "The watch recorded no depth in this file."],
} as const;
