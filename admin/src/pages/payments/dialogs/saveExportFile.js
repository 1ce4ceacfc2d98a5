/** @param {{fileName: string, csv: string}} file */
export function saveExportFile({ fileName, csv }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
