"""Import and export of rates as CSV or XLSX. Error texts here are shown to operators."""
