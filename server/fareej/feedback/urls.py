from fareej.core.routers import create_router

router = create_router()

urlpatterns = router.urls
