import { DataTypes } from 'sequelize';

export const name = '001-create-vessel-revisions';

export async function up({ context: queryInterface }) {
  await queryInterface.createTable('vessel_revisions', {
    imo: { type: DataTypes.STRING(7), primaryKey: true },
    revision: { type: DataTypes.INTEGER, primaryKey: true },
    published_at: { type: DataTypes.DATE, allowNull: false },
    name: { type: DataTypes.TEXT, allowNull: false },
    row_count: { type: DataTypes.INTEGER, allowNull: false },
    min_draft: { type: DataTypes.DOUBLE, allowNull: false },
    max_draft: { type: DataTypes.DOUBLE, allowNull: false },
    record: { type: DataTypes.JSON, allowNull: false },
  });
}
