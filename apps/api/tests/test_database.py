from sqlalchemy import func, select

from daybranch.database import create_database_engine, create_session_factory


async def test_a_connection_is_transactional_again_after_autocommit(database_url):
    engine = create_database_engine(database_url)
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    async with create_session_factory(autocommit_engine)() as session:
        await session.execute(select(1))

    async with create_session_factory(engine)() as session:
        transaction_ids = {await session.scalar(select(func.txid_current())) for _ in range(2)}
    await engine.dispose()

    assert len(transaction_ids) == 1
