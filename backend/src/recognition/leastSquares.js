/** Gauss-Jordan elimination. `matrix` is augmented and positive definite, so needs no pivoting. */
function solveLinearSystem(matrix) {
  const size = matrix.length;
  matrix.forEach((pivotRow, pivotIndex) => {
    for (const row of matrix) {
      if (row === pivotRow) continue;
      const factor = row[pivotIndex] / pivotRow[pivotIndex];
      for (let index = pivotIndex; index <= size; index += 1)
        row[index] -= factor * pivotRow[index];
    }
  });
  return matrix.map((row, index) => row[size] / row[index]);
}

/**
 * Ridge regression: returns the coefficients c that minimise
 * Σ weight × (terms · c − target)² + Σ penalties[i] × c[i]².
 *
 * @param {{ terms: number[], target: number, weight?: number }[]} equations
 */
export function solveLeastSquares(equations, penalties) {
  const size = penalties.length;
  const matrix = penalties.map((penalty, index) =>
    new Float64Array(size + 1).fill(penalty, index, index + 1),
  );
  for (const { terms, target, weight = 1 } of equations) {
    for (let rowIndex = 0; rowIndex < size; rowIndex += 1) {
      const factor = weight * terms[rowIndex];
      if (factor === 0) continue;
      const row = matrix[rowIndex];
      for (let index = 0; index < size; index += 1) row[index] += factor * terms[index];
      row[size] += factor * target;
    }
  }
  return solveLinearSystem(matrix);
}
