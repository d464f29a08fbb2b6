import { DataTypes } from 'sequelize';

/**
 * One publish of a vessel. `record` is the whole vessel as the API returns it; the other columns
 * repeat the fields that the revision list shows. No column describes the publisher.
 */
export function defineVesselRevision(sequelize) {
  return sequelize.define(
    'VesselRevision',
    {
      imo: { type: DataTypes.STRING(7), primaryKey: true },
      revision: { type: DataTypes.INTEGER, primaryKey: true },
      publishedAt: { type: DataTypes.DATE, allowNull: false },
      name: { type: DataTypes.TEXT, allowNull: false },
      rowCount: { type: DataTypes.INTEGER, allowNull: false },
      minDraft: { type: DataTypes.DOUBLE, allowNull: false },
      maxDraft: { type: DataTypes.DOUBLE, allowNull: false },
      // JSON keeps the text verbatim. JSONB would reorder the keys and rebuild it on every read.
      record: { type: DataTypes.JSON, allowNull: false },
    },
    { tableName: 'vessel_revisions', underscored: true, timestamps: false },
  );
}
